import { useImperativeHandle, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

const PROGRESS_INTERVAL_MS = 250;

/** @param {import('../app/services').AudioProps} props */
export function Audio({ ref, uri, paused, rate = 1, onLoad, onProgress, onEnd, onError }) {
  const videoRef = useRef(null);
  // A new `source` object makes the native player reload.
  const source = useMemo(() => ({ uri }), [uri]);

  useImperativeHandle(ref, () => ({ seek: (seconds) => videoRef.current?.seek(seconds) }), []);

  return (
    <Video
      ref={videoRef}
      source={source}
      paused={paused}
      rate={rate}
      ignoreSilentSwitch="ignore"
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onLoad={onLoad}
      onProgress={onProgress}
      onEnd={onEnd}
      onError={onError}
      style={styles.player}
    />
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, under which the native view is never created.
  player: { position: 'absolute', width: 0, height: 0 },
});
