import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../../theme/ThemeProvider';
import { spacing } from '../../tokens/geometry';
import { ToolbarButton } from '../actions/ToolbarButton';
import { menuItemStyles } from '../structure/MenuItem';
import { RowText } from '../structure/RowText';
import { Typography } from '../structure/Typography';

/** A ListCard row that changes `value` by `step`, between `min` and `max`. */
export function Stepper({
  label,
  subtitle,
  value,
  min = 0,
  max = Infinity,
  step = 1,
  formatValue = String,
  onChange,
  disabled = false,
  style,
}) {
  const haptics = useHaptics();

  function changeValue(delta) {
    haptics.triggerSelection();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View style={[menuItemStyles.row, styles.row, style]}>
      <View style={styles.text}>
        <RowText title={label} subtitle={subtitle} disabled={disabled} />
      </View>
      <View style={styles.controls}>
        <ToolbarButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={disabled || value <= min}
          onPress={() => changeValue(-step)}
        />
        <Typography variant="metricMedium" align="center" aria-live="polite" style={styles.value}>
          {formatValue(value)}
        </Typography>
        <ToolbarButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={disabled || value >= max}
          onPress={() => changeValue(step)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexWrap: 'wrap' },
  text: { flexDirection: 'row', flexGrow: 1, flexBasis: 96 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing[8] },
  value: { minWidth: 32 },
});
