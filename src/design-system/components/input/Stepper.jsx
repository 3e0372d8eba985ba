import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../../theme/ThemeProvider';
import { spacing } from '../../tokens/geometry';
import { ToolbarButton } from '../actions/ToolbarButton';
import { menuItemStyles } from '../structure/MenuItem';
import { RowText } from '../structure/RowText';
import { Typography } from '../structure/Typography';

/** A ListCard row that changes `value` by one, between `min` and `max`. */
export function Stepper({ label, subtitle, value, min = 0, max = Infinity, onChange }) {
  const haptics = useHaptics();

  function changeValue(delta) {
    haptics.triggerSelection();
    onChange(value + delta);
  }

  return (
    <View style={[menuItemStyles.row, styles.row]}>
      <View style={styles.text}>
        <RowText title={label} subtitle={subtitle} />
      </View>
      <View style={styles.controls}>
        <ToolbarButton
          icon="minus"
          label={`Decrease ${label}`}
          disabled={value <= min}
          onPress={() => changeValue(-1)}
        />
        <Typography variant="metricMedium" align="center" aria-live="polite" style={styles.value}>
          {value}
        </Typography>
        <ToolbarButton
          icon="plus"
          label={`Increase ${label}`}
          disabled={value >= max}
          onPress={() => changeValue(1)}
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
