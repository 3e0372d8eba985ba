import { memo } from 'react';
import { View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  Avatar,
  Card,
  createThemedStyles,
  getAccessibilityActionProps,
  joinLabelParts,
  PANEL_PADDING,
  ScoreRing,
  spacing,
  SwipeActions,
  Typography,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { getContactName } from '../../../utils/names';
import { describeLeadActivity } from '../presentation';
import { StageBadge } from './StageBadge';

/** Each callback receives `lead`. `isArrival` tints a lead that has just come in. */
export const LeadItem = memo(function LeadItem({ lead, isArrival, onOpen, onCall, onTogglePause }) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const { country, stageLabels, timezone } = useOrganisation();
  const title = getContactName(lead, country);
  const activity = describeLeadActivity(lead, timezone);

  const actions = isOffline
    ? []
    : [
        { label: 'Call', icon: 'phone-outline', onPress: () => onCall(lead) },
        {
          label: lead.followUpPaused ? 'Resume' : 'Pause',
          icon: lead.followUpPaused ? 'play' : 'pause',
          tone: 'amber',
          onPress: () => onTogglePause(lead),
        },
      ];

  return (
    <SwipeActions actions={actions} itemKey={lead.id}>
      <Card
        accessibilityLabel={joinLabelParts(
          title,
          stageLabels[lead.stage],
          activity,
          `score ${lead.score}`,
        )}
        onPress={() => onOpen(lead)}
        isPadded={false}
        style={[styles.row, isArrival && styles.arrival]}
        {...getAccessibilityActionProps(actions)}
      >
        <Avatar name={lead.name} />
        <View style={styles.text}>
          <Typography variant="titleSmall" numberOfLines={1}>
            {title}
          </Typography>
          <View style={styles.status}>
            <StageBadge stage={lead.stage} />
            <Typography
              variant="caption"
              color="textSecondary"
              tone={lead.isOnCall ? 'green' : undefined}
            >
              {activity}
            </Typography>
          </View>
        </View>
        <ScoreRing score={lead.score} />
      </Card>
    </SwipeActions>
  );
});

const useStyles = createThemedStyles(({ tones }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: spacing[12],
  },
  arrival: { backgroundColor: tones.violet.container, borderColor: tones.violet.graphic },
  text: { flex: 1, gap: 3 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[8],
    rowGap: 2,
  },
}));
