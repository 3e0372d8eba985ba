import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import Video from 'react-native-video';

const PROGRESS_INTERVAL_MS = 250;

/** @param {import('../app/services').AudioProps} props */
export function Audio({
  ref,
  uri,
  paused,
  rate = 1,
  onLoad,
  onProgress,
  onEnd,
  onError,
  onInterruption,
}) {
  const videoRef = useRef(null);
  // A new `source` object makes the native player reload.
  const source = useMemo(() => ({ uri }), [uri]);

  // On iOS, changing the rate of a paused player makes it play for 100 ms.
  const [appliedRate, setAppliedRate] = useState(rate);
  if (!paused && appliedRate !== rate) {
    setAppliedRate(rate);
  }

  useImperativeHandle(ref, () => ({ seek: (seconds) => videoRef.current?.seek(seconds) }), []);

  // The native player stops outside the foreground without an event, and can resume by itself.
  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState !== 'active') {
      onInterruption?.();
    }
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppStateChange(appState),
    );
    return () => subscription.remove();
  }, []);

  function handleAudioFocusChange({ hasAudioFocus }) {
    if (!hasAudioFocus) {
      onInterruption?.();
    }
  }

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={paused}
      rate={appliedRate}
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={onLoad}
      onProgress={onProgress}
      onEnd={onEnd}
      onError={onError}
      onAudioBecomingNoisy={onInterruption}
      onAudioFocusChanged={handleAudioFocusChange}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, under which the native view is never created.
  player: { position: 'absolute', width: 0, height: 0 },
});
