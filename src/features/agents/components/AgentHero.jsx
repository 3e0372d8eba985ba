import { StyleSheet, View } from 'react-native';
import { GradientFill, spacing, ToolbarButton, Typography } from '../../../design-system';
import { useListVoicesQuery } from '../api';
import { PREVIEW_UNAVAILABLE, useVoicePreview } from '../hooks/useVoicePreview';
import { describeVoice } from '../presentation';
import { AgentAvatar } from './AgentAvatar';

/** Returns the largest text variant at which `name` fits one line of a narrow phone. */
function getNameVariant(name) {
  if (name.length <= 7) {
    return 'headlineLarge';
  }
  return name.length <= 10 ? 'headlineMedium' : 'titleMedium';
}

/** The agent's name and voice on the gradient, with a button that plays the voice. */
export function AgentHero({ agent }) {
  const voice = useListVoicesQuery().data?.results.find(({ id }) => id === agent.voice);
  const { player, playingVoiceId, failedVoiceId, toggleVoice } = useVoicePreview();
  const isPlaying = Boolean(playingVoiceId);

  return (
    <View style={styles.panel}>
      <GradientFill />
      <AgentAvatar variant="onGradient" size={56} isSpeaking={isPlaying} />
      <View style={styles.text}>
        <Typography
          role="heading"
          variant={getNameVariant(agent.name)}
          numberOfLines={3}
          color="onPrimary"
        >
          {agent.name}
        </Typography>
        <Typography variant="bodySmall" color="onGradientSecondary" aria-live="polite">
          {failedVoiceId === agent.voice
            ? PREVIEW_UNAVAILABLE
            : voice?.description || describeVoice(agent)}
        </Typography>
      </View>
      <ToolbarButton
        variant="gradient"
        isRound
        icon={isPlaying ? 'stop' : 'play'}
        label={isPlaying ? 'Stop the voice preview' : 'Play the voice preview'}
        disabled={!voice}
        onPress={() => toggleVoice(voice)}
      />
      <View style={styles.player}>{player}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: spacing[16] },
  text: { flex: 1 },
  player: { position: 'absolute' },
});
