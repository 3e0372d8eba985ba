import { View } from 'react-native';
import { useTimeZone } from '../../../app/sessionHooks';
import {
  Card,
  createThemedStyles,
  radii,
  spacing,
  StatusBadge,
  Typography,
} from '../../../design-system';
import { formatDay, formatInZone, formatTime } from '../../../utils/dates';
import { getTimeZoneName } from '../../../utils/timeZones';
import { formatCountdown, getDurationMinutes, getStatusBadge } from '../presentation';

/** The time and status of a meeting, beside a calendar leaf. */
export function MeetingSummary({ meeting, now }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const { startsAt, status } = meeting;
  const countdown = formatCountdown(meeting, now);

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.leaf}>
        <View style={[styles.month, status !== 'confirmed' && styles.closedMonth]}>
          <Typography
            variant="labelSmall"
            color={status === 'confirmed' ? 'onPrimary' : 'textSecondary'}
            align="center"
          >
            {formatInZone(startsAt, timeZone, 'MMM')}
          </Typography>
        </View>
        <Typography variant="metricLarge" align="center" style={styles.dayOfMonth}>
          {formatInZone(startsAt, timeZone, 'd')}
        </Typography>
      </View>
      <View style={styles.text}>
        <Typography
          role="heading"
          variant="headlineMedium"
          color={status === 'cancelled' ? 'textTertiary' : 'textPrimary'}
          style={status === 'cancelled' && styles.cancelled}
        >
          {formatTime(startsAt, timeZone)}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary">
          {formatDay(startsAt, timeZone, now)} · {getDurationMinutes(meeting)} min
        </Typography>
        <Typography variant="caption" color="textTertiary">
          {getTimeZoneName(timeZone)}
        </Typography>
        <View style={styles.badges}>
          <StatusBadge {...getStatusBadge(meeting)} />
          {countdown && <StatusBadge label={countdown} tone="violet" icon="clock-outline" />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing[16] },
  leaf: {
    minWidth: 68,
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
  month: { paddingVertical: spacing[4], backgroundColor: colors.primary },
  closedMonth: { backgroundColor: colors.outline },
  dayOfMonth: { padding: spacing[8] },
  text: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8], paddingTop: spacing[8] },
}));
