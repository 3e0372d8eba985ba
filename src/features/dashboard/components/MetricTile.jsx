import { StyleSheet, View } from 'react-native';
import { Card, Icon, joinLabelParts, spacing, Typography } from '../../../design-system';
import { formatNumber } from '../../../utils/format';

/** Above this many characters, the value takes a smaller size to stay on one line. */
const LONG_VALUE_LENGTH = 4;

/** A counter and its `change` from the previous period. */
export function MetricTile({ label, icon, tone, value, unit = '', change, onPress, style }) {
  const valueText = `${formatNumber(value)}${unit}`;
  const changeSize = formatNumber(Math.abs(change));
  const isRise = change > 0;
  const changeLabel =
    change !== 0 && `${isRise ? 'up' : 'down'} ${changeSize} on the previous period`;

  return (
    <Card
      accessibilityLabel={joinLabelParts(label, valueText, changeLabel)}
      onPress={onPress}
      isPadded={false}
      style={[styles.tile, style]}
    >
      <View style={styles.heading}>
        <Typography
          variant="labelSmall"
          color="textSecondary"
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Typography>
        <Icon name={icon} size={16} tone={tone} />
      </View>
      <View style={styles.figures}>
        <Typography
          variant={valueText.length > LONG_VALUE_LENGTH ? 'headlineMedium' : 'metricLarge'}
        >
          {valueText}
        </Typography>
        {change !== 0 && (
          <Typography variant="metricTiny" tone={isRise ? 'green' : 'red'}>
            {isRise ? '+' : '−'}
            {changeSize}
          </Typography>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 2, minHeight: 72, paddingHorizontal: spacing[12], paddingVertical: 9 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  label: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing[4],
  },
});
