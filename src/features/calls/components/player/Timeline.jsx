import { useState } from 'react';
import { View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { createThemedStyles, MIN_TARGET_SIZE, radii, spacing } from '../../../../design-system';
import { Scrubber } from './Scrubber';
import { SpeakerLanes } from './SpeakerLanes';
import { Waveform } from './Waveform';

const WAVEFORM_HEIGHT = 46;
const COMPACT_WAVEFORM_HEIGHT = 26;
const HANDLE_SIZE = 10;

/** The waveform and the speaker `lanes` under one playhead. The compact form has no lanes. */
export function Timeline({ playback, bars, lanes = [], isCompact = false }) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const { position, durationSec } = playback;
  const offset = useDerivedValue(() => clamp(position.get() / durationSec, 0, 1) * width);
  const playheadStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <Scrubber
      playback={playback}
      width={width}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.timeline, isCompact && styles.compactTimeline]}
    >
      <Waveform
        bars={bars}
        width={width}
        height={isCompact ? COMPACT_WAVEFORM_HEIGHT : WAVEFORM_HEIGHT}
        offset={offset}
      />
      {lanes.length > 0 && <SpeakerLanes lanes={lanes} durationSec={durationSec} width={width} />}
      <Animated.View style={[styles.playhead, isCompact && styles.compactPlayhead, playheadStyle]}>
        {!isCompact && <View style={styles.handle} />}
      </Animated.View>
    </Scrubber>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  timeline: { flex: 1, minWidth: 0, gap: spacing[8], paddingTop: spacing[8] },
  compactTimeline: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE, paddingTop: 0 },
  playhead: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -1,
    width: 2,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
    pointerEvents: 'none',
  },
  compactPlayhead: { top: 6, bottom: 6 },
  handle: {
    top: -2,
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.textPrimary,
  },
}));
