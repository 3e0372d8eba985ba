import Animated, { FadeIn } from 'react-native-reanimated';
import {
  createThemedStyles,
  durations,
  radii,
  SCREEN_MARGIN,
  spacing,
} from '../../../../design-system';
import { PlaybackTime, PlayButton, RateButton } from './playerControls';
import { Timeline } from './Timeline';

const FADE_IN = FadeIn.duration(durations.short);

/** Floats over the top of the transcript while the full player is scrolled away. */
export function CompactPlayer({ playback, bars }) {
  const styles = useStyles();
  return (
    <Animated.View entering={FADE_IN} style={styles.bar}>
      <PlayButton playback={playback} size={44} />
      <PlaybackTime playback={playback} variant="metricSmall" />
      <Timeline playback={playback} bars={bars} isCompact />
      <RateButton playback={playback} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, elevation }) => ({
  bar: {
    position: 'absolute',
    top: 0,
    left: SCREEN_MARGIN - spacing[4],
    right: SCREEN_MARGIN - spacing[4],
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing[8],
    borderRadius: radii.floating,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceRaised,
    ...elevation.level3,
  },
}));
