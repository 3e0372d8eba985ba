import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api';
import {
  ControlledInput,
  FormField,
  InlineAlert,
  ListCard,
  OptionItem,
  SkeletonList,
  ToolbarButton,
} from '../../../design-system';
import { useListVoicesQuery } from '../api';
import { PREVIEW_UNAVAILABLE, useVoicePreview } from '../hooks/useVoicePreview';

/** The `name` and `voice` fields. A null `voice` is the server's default, the first one. */
export function IdentityFields({ control }) {
  const { field, fieldState } = useController({ control, name: 'voice' });

  return (
    <>
      <ControlledInput
        control={control}
        name="name"
        label="Name"
        placeholder="For example, Ava"
        hint="The name that customers hear at the start of a call."
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <FormField label="Voice" error={fieldState.error?.message}>
        <VoiceList selectedVoiceId={field.value} onSelect={field.onChange} />
      </FormField>
    </>
  );
}

function VoiceList({ selectedVoiceId, onSelect }) {
  const { data, error, refetch } = useListVoicesQuery();
  const { player, playingVoiceId, failedVoiceId, toggleVoice } = useVoicePreview();

  if (!data) {
    return error ? (
      <InlineAlert
        title="The voices didn’t load"
        message={getErrorMessage(error)}
        actionLabel="Try again"
        onAction={refetch}
      />
    ) : (
      <SkeletonList variant="grouped" rowCount={4} />
    );
  }

  const renderVoice = (voice) => {
    const isPlaying = voice.id === playingVoiceId;
    return (
      <OptionItem
        key={voice.id}
        label={voice.name}
        description={voice.id === failedVoiceId ? PREVIEW_UNAVAILABLE : voice.description}
        isSelected={voice.id === (selectedVoiceId ?? data.results[0].id)}
        onPress={() => onSelect(voice.id)}
        style={styles.option}
        trailing={
          <ToolbarButton
            isRound
            variant={isPlaying ? 'filled' : 'outlined'}
            icon={isPlaying ? 'stop' : 'play'}
            label={`${isPlaying ? 'Stop' : 'Play'} ${voice.name}`}
            onPress={() => toggleVoice(voice)}
          />
        }
      />
    );
  };

  return (
    <>
      <ListCard role="radiogroup" aria-label="Voice">
        {data.results.map(renderVoice)}
      </ListCard>
      <View style={styles.player}>{player}</View>
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 68 },
  player: { position: 'absolute' },
});
