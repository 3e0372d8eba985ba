import { useSyncExternalStore } from 'react';

/** Holds the playback position in whole seconds, outside React state. */
export function createPlaybackClock(initialSec) {
  const listeners = new Set();
  let currentSec = Math.floor(initialSec);

  return {
    getSec: () => currentSec,
    setSec(sec) {
      if (Math.floor(sec) !== currentSec) {
        currentSec = Math.floor(sec);
        listeners.forEach((listener) => listener());
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Returns `selectValue(currentSec)`, and re-renders the caller only when that value changes. */
export function useClockValue(clock, selectValue = (sec) => sec) {
  return useSyncExternalStore(clock.subscribe, () => selectValue(clock.getSec()));
}
