import { useEffect, useImperativeHandle, useRef } from 'react';

/** @param {import('../../src/app/services').AudioProps} props */
export function Audio({ ref, uri, paused, rate = 1, onLoad, onProgress, onEnd, onError }) {
  const elementRef = useRef(null);

  useImperativeHandle(ref, () => ({
    seek: (seconds) => {
      elementRef.current.currentTime = seconds;
    },
  }));

  useEffect(() => {
    const element = elementRef.current;
    element.playbackRate = rate;
    if (paused) {
      element.pause();
    } else {
      // The promise rejects when a pause interrupts it; the `error` event reports real failures.
      element.play().catch(() => {});
    }
  }, [paused, rate, uri]);

  return (
    <audio
      ref={elementRef}
      src={uri}
      preload="auto"
      onLoadedMetadata={({ target }) => onLoad?.({ duration: target.duration })}
      onTimeUpdate={({ target }) => onProgress?.({ currentTime: target.currentTime })}
      onEnded={() => onEnd?.()}
      onError={({ target }) => onError?.(target.error)}
    />
  );
}
