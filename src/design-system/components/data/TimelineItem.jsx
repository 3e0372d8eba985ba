import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { PANEL_PADDING, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { PressableRow } from '../structure/PressableRow';
import { joinLabelParts, RowText } from '../structure/RowText';
import { IconTile } from './IconTile';

/** One event, joined by a line to its neighbours. Stack them in an unpadded Card. */
export function TimelineItem({
  icon,
  tone,
  title,
  subtitle,
  isFirst = false,
  isLast = false,
  onPress,
}) {
  const styles = useStyles();
  return (
    <PressableRow
      accessible
      aria-label={joinLabelParts(title, subtitle)}
      onPress={onPress}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    >
      <View style={styles.rail}>
        <View style={[styles.connector, isFirst && styles.hidden]} />
        <IconTile icon={icon} tone={tone} isRound />
        <View style={[styles.connector, isLast && styles.hidden]} />
      </View>
      <View style={styles.content}>
        <RowText title={title} subtitle={subtitle} />
        {onPress && <Icon name="chevron-right" color="textTertiary" />}
      </View>
    </PressableRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing[12], minHeight: 50, paddingHorizontal: PANEL_PADDING },
  firstRow: { paddingTop: 6 },
  lastRow: { paddingBottom: 6 },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, backgroundColor: colors.outline },
  hidden: { opacity: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[8],
    paddingVertical: 5,
  },
}));
