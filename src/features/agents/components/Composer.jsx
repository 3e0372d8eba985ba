import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  BaseTextInput,
  ChipRow,
  FilterChip,
  SCREEN_MARGIN,
  spacing,
  ToolbarButton,
  useFieldFrameStyle,
} from '../../../design-system';

const MAX_MESSAGE_LENGTH = 1000;
const PROMPT = 'Reply as a customer';

/** Suggested replies over a text field. While `disabled` it takes text but sends nothing. */
export function Composer({ suggestions, onSend, disabled }) {
  const [draft, setDraft] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({ isFocused });
  const canSend = !disabled && draft.trim() !== '';

  const sendDraft = () => {
    if (canSend) {
      onSend(draft.trim());
      setDraft('');
    }
  };

  return (
    <>
      {suggestions.length > 0 && (
        // The key returns the row to its start for each new set of suggestions.
        <ChipRow key={suggestions.join()} style={styles.suggestions}>
          {suggestions.map((text) => (
            <FilterChip key={text} label={text} onPress={() => onSend(text)} disabled={disabled} />
          ))}
        </ChipRow>
      )}
      <View style={styles.row}>
        <View style={[frameStyle, styles.field]}>
          <BaseTextInput
            aria-label={PROMPT}
            placeholder={PROMPT}
            value={draft}
            onChangeText={setDraft}
            maxLength={MAX_MESSAGE_LENGTH}
            returnKeyType="send"
            submitBehavior="submit"
            onSubmitEditing={sendDraft}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
          />
        </View>
        <ToolbarButton
          variant="filled"
          isRound
          icon="arrow-up"
          label="Send"
          onPress={sendDraft}
          disabled={!canSend}
          style={styles.send}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -SCREEN_MARGIN, marginTop: -6, marginBottom: -spacing[4] },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  field: { flex: 1, minHeight: 48 },
  send: { width: 48, height: 48 },
});
