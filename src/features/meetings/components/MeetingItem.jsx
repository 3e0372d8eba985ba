import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  Card,
  createThemedStyles,
  Icon,
  joinLabelParts,
  PANEL_PADDING,
  spacing,
  StatusBadge,
  Typography,
} from '../../../design-system';
import { formatDayAndTime, formatInZone } from '../../../utils/dates';
import { getContactName } from '../../../utils/names';
import { getDurationMinutes, getStatusBadge } from '../presentation';

const TIME_COLUMN_WIDTH = 52;
const MIN_SINGLE_LINE_WIDTH = 360;

export const useTimeColumnWidth = () => TIME_COLUMN_WIDTH * useWindowDimensions().fontScale;

/**
 * A meeting beside its start time.
 *
 * @param {object} props
 * @param {(meeting: object) => void} props.onPress
 * @param {string} [props.countdown] Highlights a meeting that is about to start.
 * @param {boolean} [props.hasDate] For lists that are not grouped by the meeting's day.
 */
export const MeetingItem = memo(function MeetingItem({ meeting, onPress, countdown, hasDate }) {
  const styles = useStyles();
  const { timezone, country } = useOrganisation();
  const { width, fontScale } = useWindowDimensions();
  const timeColumnWidth = useTimeColumnWidth();
  const isNarrow = width / fontScale < MIN_SINGLE_LINE_WIDTH;
  const clientName = getContactName(meeting.lead, country);
  const badge = getStatusBadge(meeting);
  const isCancelled = meeting.status === 'cancelled';
  const [firstPattern, secondPattern] = hasDate ? ['MMM d', 'h:mm a'] : ['h:mm', 'a'];
  const label = joinLabelParts(
    formatDayAndTime(meeting.startsAt, timezone),
    `${clientName} with ${meeting.rep.name}`,
    badge.label,
    countdown,
  );

  return (
    <View style={styles.row}>
      <View aria-hidden style={[styles.time, { width: timeColumnWidth * (hasDate ? 1.2 : 1) }]}>
        <Typography variant="metricSmall">
          {formatInZone(meeting.startsAt, timezone, firstPattern)}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {formatInZone(meeting.startsAt, timezone, secondPattern)}
        </Typography>
      </View>
      <Card
        accessibilityLabel={label}
        onPress={() => onPress(meeting)}
        isPadded={false}
        style={[
          styles.card,
          meeting.status !== 'confirmed' && styles.closedCard,
          countdown && styles.imminentCard,
        ]}
      >
        <View style={isNarrow ? styles.stack : styles.line}>
          <Typography
            variant="titleSmall"
            color={isCancelled ? 'textTertiary' : 'textPrimary'}
            numberOfLines={1}
            style={[isNarrow ? styles.stackedName : styles.text, isCancelled && styles.cancelled]}
          >
            {clientName}
          </Typography>
          <StatusBadge {...badge} />
        </View>
        <View style={styles.line}>
          <Icon name="account-outline" size={16} color="textSecondary" style={styles.icon} />
          <Typography
            variant="bodySmall"
            color="textSecondary"
            numberOfLines={1}
            style={styles.text}
          >
            {meeting.rep.name} · {getDurationMinutes(meeting)} min
          </Typography>
          {countdown && (
            <Typography variant="labelSmall" tone="violet">
              {countdown}
            </Typography>
          )}
        </View>
      </Card>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  row: { flexDirection: 'row', gap: 10 },
  time: { alignItems: 'flex-end', justifyContent: 'center' },
  card: { flex: 1, gap: spacing[4], paddingHorizontal: PANEL_PADDING, paddingVertical: 10 },
  closedCard: { backgroundColor: colors.background },
  imminentCard: { borderColor: tones.violet.graphic },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  stack: { alignItems: 'flex-start', gap: spacing[4] },
  stackedName: { maxWidth: '100%' },
  text: { flex: 1 },
  icon: { marginEnd: -spacing[4] },
  cancelled: { textDecorationLine: 'line-through' },
}));
