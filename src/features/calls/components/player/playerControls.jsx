import {
  createThemedStyles,
  getHitSlop,
  Icon,
  LARGE_TEXT_FONT_SCALE,
  MIN_TARGET_SIZE,
  PressableScale,
  radii,
  Typography,
} from '../../../../design-system';
import { formatDuration } from '../../../../utils/format';
import { SKIP_INTERVAL_SEC } from '../../hooks/usePlayback';
import { useClockValue } from '../../playbackClock';

export function PlayButton({ playback: { status, isPlaying, togglePlaying }, size }) {
  const styles = useStyles();
  const disabled = status !== 'ready';
  return (
    <PressableScale
      aria-label={isPlaying ? 'Pause' : 'Play'}
      disabled={disabled}
      hitSlop={getHitSlop(size)}
      onPress={togglePlaying}
      style={[styles.playButton, disabled && styles.disabledButton, { width: size, height: size }]}
    >
      <Icon
        name={isPlaying ? 'pause' : 'play'}
        size={size * 0.56}
        color={disabled ? 'textTertiary' : 'onPrimary'}
      />
    </PressableScale>
  );
}

export function SkipButton({ playback, isForward = false }) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={`${isForward ? 'Forward' : 'Rewind'} ${SKIP_INTERVAL_SEC} seconds`}
      onPress={() => playback.skip(isForward ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC)}
      style={styles.button}
    >
      <Icon name={isForward ? 'fast-forward-10' : 'rewind-10'} size={28} color="textPrimary" />
    </PressableScale>
  );
}

export function RateButton({ playback: { rate, cycleRate } }) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={`Speed ${rate}×`}
      onPress={cycleRate}
      style={[styles.button, styles.rateButton]}
    >
      <Typography variant="metricSmall" tone="violet" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
        {rate}×
      </Typography>
    </PressableScale>
  );
}

/** The elapsed or remaining time. Only this text re-renders each second. */
export function PlaybackTime({
  playback: { clock, durationSec },
  isRemaining = false,
  ...textProps
}) {
  const currentSec = useClockValue(clock);
  return (
    <TimeText {...textProps}>
      {isRemaining
        ? `−${formatDuration(Math.floor(durationSec) - currentSec)}`
        : formatDuration(currentSec)}
    </TimeText>
  );
}

export function TimeText(textProps) {
  return (
    <Typography
      isTabular
      numberOfLines={1}
      maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}
      {...textProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
  playButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  disabledButton: { backgroundColor: colors.surfaceMuted },
  rateButton: {
    minWidth: 54,
    borderRadius: radii.control,
    backgroundColor: tones.violet.container,
  },
}));
