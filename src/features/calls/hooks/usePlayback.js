import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { clamp, Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { createPlaybackClock } from '../playbackClock';
import { useAudioSource } from './useAudioSource';

export const SKIP_INTERVAL_SEC = 10;

const RATES = [1, 1.5, 2];
/** Moves the playhead smoothly from one progress event to the next. */
const PROGRESS_TIMING = { duration: 250, easing: Easing.linear };
/** A native player can report its old position for a few events after a seek. */
const MAX_STALE_EVENT_COUNT = 4;
const SEEK_TOLERANCE_SEC = 2;

/**
 * Plays the recording of `call` through the `Audio` service, which takes the returned `audioProps`.
 * Progress never sets React state: it goes to `position`, a shared value in seconds for the UI
 * thread, and to `clock`, whose subscribers each select what they show.
 *
 * @param {object} options
 * @param {number} [options.startSec] Starts playing at this second.
 */
export function usePlayback({ call, refetchCall, startSec }) {
  const source = useAudioSource(call, refetchCall);
  const audioRef = useRef(null);
  const isLoadedRef = useRef(false);
  const pendingSeekRef = useRef(null);
  const position = useSharedValue(startSec ?? 0);
  const isScrubbing = useSharedValue(false);
  const [clock] = useState(() => createPlaybackClock(startSec ?? 0));
  const [isPlaying, setIsPlaying] = useState(startSec !== undefined);
  const [rate, setRate] = useState(RATES[0]);
  const [loadedDurationSec, setLoadedDurationSec] = useState();
  const durationSec = loadedDurationSec ?? Math.max(call.durationSec, 1);

  useEffect(() => {
    isLoadedRef.current = false;
  }, [source.uri]);

  // Without this, audio would start by itself when the connection returns.
  useEffect(() => {
    if (source.status === 'offline' || source.status === 'failed') {
      setIsPlaying(false);
    }
  }, [source.status]);

  const saveForOffline = useEffectEvent(source.saveForOffline);
  useEffect(() => {
    if (isPlaying && source.uri) {
      saveForOffline();
    }
  }, [isPlaying, source.uri]);

  useFocusEffect(useCallback(() => () => setIsPlaying(false), []));

  const seek = useCallback(
    (requestedSec) => {
      const sec = clamp(requestedSec, 0, durationSec);
      position.set(sec);
      clock.setSec(sec);
      pendingSeekRef.current = { sec, staleEventCount: 0 };
      if (isLoadedRef.current) {
        audioRef.current?.seek(sec);
      }
    },
    [clock, durationSec, position],
  );

  function playFrom(sec) {
    seek(sec);
    setIsPlaying(source.status === 'ready');
  }

  function togglePlaying() {
    if (!isPlaying && clock.getSec() >= Math.floor(durationSec)) {
      seek(0);
    }
    setIsPlaying(!isPlaying);
  }

  // A renewed source loads at zero, so this also resumes an interrupted playback.
  function handleLoad({ duration }) {
    isLoadedRef.current = true;
    if (Number.isFinite(duration) && duration > 0) {
      setLoadedDurationSec(duration);
    }
    if (clock.getSec() > 0) {
      seek(clock.getSec());
    }
  }

  function handleProgress({ currentTime }) {
    if (!isLoadedRef.current || isScrubbing.get()) {
      return;
    }
    const pendingSeek = pendingSeekRef.current;
    if (pendingSeek && pendingSeek.staleEventCount < MAX_STALE_EVENT_COUNT) {
      const offsetSec = currentTime - pendingSeek.sec;
      if (offsetSec < 0 || offsetSec > SEEK_TOLERANCE_SEC) {
        pendingSeek.staleEventCount += 1;
        return;
      }
    }
    pendingSeekRef.current = null;
    position.set(withTiming(currentTime, PROGRESS_TIMING));
    clock.setSec(currentTime);
  }

  function handleEnd() {
    setIsPlaying(false);
    position.set(durationSec);
    clock.setSec(durationSec);
  }

  return {
    status: source.status,
    retry: source.retry,
    clock,
    position,
    isScrubbing,
    durationSec,
    isPlaying,
    rate,
    seek,
    playFrom,
    togglePlaying,
    skip: (offsetSec) => seek(clock.getSec() + offsetSec),
    cycleRate: () => setRate(RATES[(RATES.indexOf(rate) + 1) % RATES.length]),
    audioProps: source.uri && {
      ref: audioRef,
      uri: source.uri,
      paused: !isPlaying,
      rate,
      onLoad: handleLoad,
      onProgress: handleProgress,
      onEnd: handleEnd,
      onInterruption: () => setIsPlaying(false),
      onError: source.handleError,
    },
  };
}
