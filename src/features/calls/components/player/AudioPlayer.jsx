import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card, InlineAlert, LARGE_TEXT_FONT_SCALE, spacing } from '../../../../design-system';
import { formatDuration } from '../../../../utils/format';
import { PlaybackTime, PlayButton, RateButton, SkipButton, TimeText } from './playerControls';
import { SpeakerLaneLabels } from './SpeakerLanes';
import { Timeline } from './Timeline';

/** Fits one character of the elapsed time, in points. */
const TIME_CHARACTER_WIDTH = 11;
const MIN_LABEL_WIDTH = 48;

export function AudioPlayer({ playback, bars, lanes, names, onLayout }) {
  const { fontScale } = useWindowDimensions();
  const totalTime = formatDuration(playback.durationSec);
  // A fixed width keeps the timeline still when the elapsed time gains a digit.
  const labelWidth =
    Math.max(MIN_LABEL_WIDTH, totalTime.length * TIME_CHARACTER_WIDTH) *
    Math.min(fontScale, LARGE_TEXT_FONT_SCALE);

  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={styles.tracks}>
        <View style={{ width: labelWidth }}>
          <View style={styles.times}>
            <PlaybackTime playback={playback} variant="metricMedium" />
            <TimeText variant="caption" color="textTertiary">
              / {totalTime}
            </TimeText>
          </View>
          <SpeakerLaneLabels lanes={lanes} names={names} />
        </View>
        <Timeline playback={playback} bars={bars} lanes={lanes} />
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          <RateButton playback={playback} />
        </View>
        <View style={styles.transport}>
          <SkipButton playback={playback} />
          <PlayButton playback={playback} size={52} />
          <SkipButton playback={playback} isForward />
        </View>
        <View style={[styles.side, styles.endSide]}>
          <PlaybackTime playback={playback} isRemaining variant="metricTiny" color="textTertiary" />
        </View>
      </View>
      {playback.status === 'offline' && (
        <InlineAlert
          icon="cloud-off-outline"
          message="This recording isn’t saved on this phone. Connect to play it."
        />
      )}
      {playback.status === 'failed' && (
        <InlineAlert
          tone="red"
          message="The recording didn’t load."
          actionLabel="Try again"
          onAction={playback.retry}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, paddingTop: spacing[12], paddingBottom: 10 },
  tracks: { flexDirection: 'row', gap: spacing[4] },
  times: { flexGrow: 1, justifyContent: 'center' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, alignItems: 'flex-start', minWidth: 54 },
  endSide: { alignItems: 'flex-end' },
  transport: {
    flex: 2.3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
});
