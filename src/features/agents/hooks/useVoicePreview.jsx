import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../../app/services';

export const PREVIEW_UNAVAILABLE = 'Preview unavailable';

/** Plays one voice sample at a time, until the screen loses focus. Render `player` once. */
export function useVoicePreview() {
  const { Audio } = useServices();
  const [playingVoice, setPlayingVoice] = useState(null);
  const [failedVoiceId, setFailedVoiceId] = useState(null);

  useFocusEffect(useCallback(() => () => setPlayingVoice(null), []));

  const toggleVoice = (voice) => {
    setFailedVoiceId(null);
    setPlayingVoice(playingVoice?.id === voice.id ? null : voice);
  };

  const reportFailure = () => {
    setFailedVoiceId(playingVoice.id);
    setPlayingVoice(null);
  };

  const player = playingVoice && (
    <Audio
      key={playingVoice.id}
      uri={playingVoice.sampleUrl}
      paused={false}
      onEnd={() => setPlayingVoice(null)}
      onInterruption={() => setPlayingVoice(null)}
      onError={reportFailure}
    />
  );

  return { player, playingVoiceId: playingVoice?.id, failedVoiceId, toggleVoice };
}
