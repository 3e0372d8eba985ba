import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { formatDuration } from '../../../../utils/format';
import { SKIP_INTERVAL_SEC } from '../../hooks/usePlayback';
import { useClockValue } from '../../playbackClock';

const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Makes `children`, which are `width` points wide, a slider over the recording. A drag moves the
 * playhead on the UI thread and seeks once, on release.
 */
export function Scrubber({ playback, width, children, ...viewProps }) {
  const { clock, position, isScrubbing, durationSec, seek, skip } = playback;
  const currentSec = useClockValue(clock);

  const gesture = useMemo(() => {
    const showSec = clock.setSec;
    const getSecAt = (x) => {
      'worklet';
      return clamp(x / Math.max(width, 1), 0, 1) * durationSec;
    };
    const drag = Gesture.Pan()
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
      .onStart(() => {
        isScrubbing.set(true);
      })
      .onUpdate(({ x }) => {
        const sec = getSecAt(x);
        if (Math.floor(sec) !== Math.floor(position.get())) {
          scheduleOnRN(showSec, sec);
        }
        position.set(sec);
      })
      .onEnd(({ x }) => {
        scheduleOnRN(seek, getSecAt(x));
        isScrubbing.set(false);
      });
    const tap = Gesture.Tap().onEnd(({ x }, isSuccessful) => {
      if (isSuccessful) {
        scheduleOnRN(seek, getSecAt(x));
      }
    });
    return Gesture.Race(drag, tap);
  }, [clock, durationSec, isScrubbing, position, seek, width]);

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label="Playback position"
        aria-valuemin={0}
        aria-valuemax={Math.floor(durationSec)}
        aria-valuenow={currentSec}
        aria-valuetext={`${formatDuration(currentSec)} of ${formatDuration(durationSec)}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          skip(actionName === 'increment' ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC)
        }
        {...viewProps}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
