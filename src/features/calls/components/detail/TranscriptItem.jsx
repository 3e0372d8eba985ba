import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  DecorativeWaveform,
  fontFamilies,
  PressableRow,
  radii,
  spacing,
  speakerTones,
  Typography,
  useTheme,
} from '../../../../design-system';
import { formatDuration } from '../../../../utils/format';
import { useClockValue } from '../../playbackClock';
import { GroupedRow } from '../GroupedRow';

const INDICATOR_AMPLITUDES = [0.5, 0.8, 1, 0.6];

/** One line, tinted while the `clock` is within it. Without `onSeek` it is plain text. */
export const TranscriptItem = memo(function TranscriptItem({
  line,
  name,
  clock,
  isFirst,
  isLast,
  onSeek,
}) {
  const { speaker, atSec, endSec, text } = line;
  const tone = speakerTones[speaker];
  const { container } = useTheme().tones[tone];
  const isCurrent = useClockValue(clock, (sec) => Boolean(onSeek) && sec >= atSec && sec < endSec);
  const time = formatDuration(atSec);

  return (
    <GroupedRow
      isFirst={isFirst}
      isLast={isLast}
      style={[styles.frame, isFirst && styles.first, isLast && styles.last]}
    >
      <PressableRow
        accessible
        aria-label={`${name} at ${time}: ${text}`}
        aria-selected={isCurrent}
        accessibilityHint={onSeek && 'Jumps to this line in the recording'}
        onPress={onSeek && (() => onSeek(atSec))}
        style={[styles.line, isCurrent && { backgroundColor: container }]}
      >
        <View style={styles.caption}>
          <Typography variant="labelSmall" tone={tone} numberOfLines={1} style={styles.name}>
            {name}
          </Typography>
          <Typography
            variant="caption"
            color={isCurrent ? 'textSecondary' : 'textTertiary'}
            style={styles.time}
          >
            {time}
          </Typography>
          {isCurrent && (
            <DecorativeWaveform
              barCount={4}
              barGap={1.5}
              height={13}
              amplitudes={INDICATOR_AMPLITUDES}
              tone={tone}
            />
          )}
        </View>
        <Typography color={isCurrent || !onSeek ? 'textPrimary' : 'textSecondary'}>
          {text}
        </Typography>
      </PressableRow>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing[4] },
  first: { paddingTop: spacing[4] },
  last: { paddingBottom: spacing[4] },
  line: {
    gap: 2,
    paddingHorizontal: spacing[12],
    paddingVertical: 7,
    borderRadius: radii.panel - spacing[4],
  },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  name: { flexShrink: 1, fontFamily: fontFamilies.bold },
  time: { flexGrow: 1 },
});
