import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../../app/sessionHooks';
import {
  callStatusTones,
  IconTile,
  joinLabelParts,
  PANEL_PADDING,
  PressableRow,
  Separator,
  spacing,
  Typography,
  useIsLargeText,
} from '../../../../design-system';
import { useIsCompactLayout } from '../../../../hooks';
import { formatTime } from '../../../../utils/dates';
import { joinDetails } from '../../../../utils/format';
import { getCallerName, listRowDetails } from '../../presentation';
import { CALL_STATUS_LABELS, DIRECTION_LABELS } from '../callLabels';
import { CallStatusBadge } from '../CallStatusBadge';
import { GroupedRow } from '../GroupedRow';

const ICON_SIZE = 40;
const NARROW_ICON_SIZE = 32;
const DIRECTION_ICONS = { inbound: 'phone-incoming', outbound: 'phone-outgoing' };

/** A finished call, as one row of its day's card. */
export const CallItem = memo(function CallItem({ call, isFirst, isLast, onOpen }) {
  const { country, timezone } = useOrganisation();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsCompactLayout();
  const iconSize = isNarrow ? NARROW_ICON_SIZE : ICON_SIZE;
  const name = getCallerName(call, country);
  const time = formatTime(call.startedAt, timezone);
  const details = listRowDetails(call, timezone);
  const lineStyle = isLargeText ? styles.stackedLine : styles.line;
  const textStyle = isLargeText ? undefined : styles.text;
  const label = joinLabelParts(
    name,
    `${DIRECTION_LABELS[call.direction]} call at ${time}`,
    ...details,
    CALL_STATUS_LABELS[call.status],
  );
  // In a narrow window these two swap lines, so that the details fit on one.
  const badge = <CallStatusBadge call={call} />;
  const timeText = (
    <Typography variant="caption" color="textTertiary">
      {time}
    </Typography>
  );

  return (
    <GroupedRow isFirst={isFirst} isLast={isLast}>
      {!isFirst && <Separator inset={PANEL_PADDING + iconSize + spacing[12]} />}
      <PressableRow
        accessible
        aria-label={label}
        onPress={call.canOpen ? () => onOpen(call) : undefined}
        style={styles.row}
      >
        <IconTile
          isRound
          icon={DIRECTION_ICONS[call.direction]}
          tone={callStatusTones[call.status]}
          size={iconSize}
        />
        <View style={styles.body}>
          <View style={lineStyle}>
            <Typography variant="titleSmall" numberOfLines={isLargeText ? 2 : 1} style={textStyle}>
              {name}
            </Typography>
            {isNarrow ? badge : timeText}
          </View>
          <View style={lineStyle}>
            <Typography
              variant="bodySmall"
              color="textSecondary"
              numberOfLines={2}
              style={textStyle}
            >
              {joinDetails(...details)}
            </Typography>
            {isNarrow ? timeText : badge}
          </View>
        </View>
      </PressableRow>
    </GroupedRow>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: 10,
  },
  body: { flex: 1, gap: 3 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  stackedLine: { gap: 3 },
  text: { flex: 1 },
});
