import { memo } from 'react';
import { View } from 'react-native';
import { useOrganisation } from '../../../../app/sessionHooks';
import {
  createThemedStyles,
  DecorativeWaveform,
  GradientCard,
  Icon,
  joinLabelParts,
  radii,
  spacing,
  Typography,
} from '../../../../design-system';
import { joinDetails } from '../../../../utils/format';
import { useLatestLine } from '../../hooks/liveTranscript';
import { getCallerName } from '../../presentation';
import { CALL_STATUS_LABELS, DIRECTION_LABELS } from '../callLabels';
import { CallStatusBadge } from '../CallStatusBadge';
import { CallTimer } from '../CallTimer';

/** A call that has not ended, pinned above the list. `isCompact` omits the latest line. */
export const LiveCallCard = memo(function LiveCallCard({ call, isCompact, onOpen }) {
  const styles = useStyles();
  const { country } = useOrganisation();
  const name = getCallerName(call, country);
  const details = [DIRECTION_LABELS[call.direction], call.agent.name, call.rep?.name];
  const timer = call.answeredAt && (
    <CallTimer answeredAt={call.answeredAt} variant={isCompact ? 'metricTiny' : undefined} />
  );
  const titles = (
    <View style={styles.text}>
      <Typography
        variant={isCompact ? 'titleSmall' : 'headlineMedium'}
        color="onPrimary"
        numberOfLines={1}
      >
        {name}
      </Typography>
      <Typography variant="bodySmall" color="onGradientSecondary" numberOfLines={1}>
        {joinDetails(...details)}
      </Typography>
    </View>
  );

  return (
    <GradientCard
      accessibilityLabel={joinLabelParts(
        `Live call with ${name}`,
        CALL_STATUS_LABELS[call.status],
        ...details,
      )}
      onPress={call.canOpen ? () => onOpen(call) : undefined}
      isPadded={false}
      style={isCompact ? styles.compactCard : styles.card}
    >
      {isCompact ? (
        <View style={styles.row}>
          {titles}
          {timer}
          <CallStatusBadge call={call} />
        </View>
      ) : (
        <>
          <View style={styles.row}>
            <CallStatusBadge call={call} />
            {timer}
          </View>
          <View style={styles.row}>
            {titles}
            {call.answeredAt && <DecorativeWaveform barCount={17} height={32} isAnimated />}
          </View>
          <LatestLine call={call} />
        </>
      )}
    </GradientCard>
  );
});

function LatestLine({ call }) {
  const styles = useStyles();
  const latestLine = useLatestLine(call);
  if (!latestLine) {
    return null;
  }
  return (
    <View style={[styles.row, styles.quote]}>
      <Typography variant="bodySmall" color="onPrimary" numberOfLines={1} style={styles.text}>
        “{latestLine}”
      </Typography>
      <Icon name="chevron-right" size={18} color="onPrimary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing[8],
    marginTop: 6,
    marginBottom: 2,
    paddingHorizontal: spacing[16],
    paddingVertical: 14,
  },
  compactCard: { marginTop: 6, paddingHorizontal: spacing[16], paddingVertical: 10 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[8],
  },
  text: { flex: 1 },
  quote: {
    minHeight: 36,
    marginTop: 2,
    paddingStart: spacing[12],
    paddingEnd: spacing[8],
    paddingVertical: spacing[4],
    borderRadius: radii.tile,
    backgroundColor: colors.onGradientInset,
  },
}));
