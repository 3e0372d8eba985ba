import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useTimeZone } from '../../../app/sessionHooks';
import { PagedList } from '../../../components';
import {
  Card,
  createThemedStyles,
  radii,
  SectionTitle,
  Skeleton,
  SkeletonGroup,
  spacing,
  Typography,
} from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { formatInZone, formatTime } from '../../../utils/dates';
import { MeetingItem, useTimeColumnWidth } from './MeetingItem';

const SKELETON_ROW_COUNT = 6;

const getItemType = (item) => item.type;

/** A PagedList of the items that `agenda.js` builds. */
export function AgendaList(listProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  const openMeeting = useCallback(
    (meeting) => navigation.navigate(ROUTES.MEETING_DETAIL, { meetingId: meeting.id }),
    [navigation],
  );

  const renderItem = ({ item: { type, id: _id, ...item } }) => {
    if (type === 'heading') {
      return <SectionTitle {...item} style={styles.heading} />;
    }
    return type === 'now' ? (
      <TimeLine {...item} />
    ) : (
      <MeetingItem {...item} onPress={openMeeting} />
    );
  };

  return (
    <PagedList
      renderItem={renderItem}
      getItemType={getItemType}
      skeleton={<AgendaSkeleton />}
      {...listProps}
    />
  );
}

function TimeLine({ now }) {
  const styles = useStyles();
  const timeZone = useTimeZone();
  const width = useTimeColumnWidth();

  return (
    <View accessible aria-label={`Now, ${formatTime(now, timeZone)}`} style={styles.timeLine}>
      <Typography variant="metricTiny" tone="violet" align="right" style={{ width }}>
        {formatInZone(now, timeZone, 'h:mm')}
      </Typography>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
}

function AgendaSkeleton() {
  const styles = useStyles();
  return (
    <SkeletonGroup style={styles.skeleton}>
      <Skeleton width={72} height={16} />
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.skeletonRow}>
          <Skeleton width={44} height={28} />
          <Card style={styles.skeletonCard}>
            <Skeleton width="55%" />
            <Skeleton width="75%" height={10} />
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  heading: { paddingTop: spacing[8] },
  timeLine: { flexDirection: 'row', alignItems: 'center' },
  dot: {
    width: 8,
    height: 8,
    marginStart: 6,
    borderRadius: radii.full,
    backgroundColor: tones.violet.graphic,
  },
  line: { flex: 1, height: 2, backgroundColor: tones.violet.graphic },
  skeleton: { gap: spacing[8], paddingTop: spacing[12] },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingStart: spacing[8] },
  skeletonCard: { flex: 1, gap: spacing[12] },
}));
