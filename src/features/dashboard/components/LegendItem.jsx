import { StyleSheet, View } from 'react-native';
import { Typography } from '../../../design-system';

/** A colour swatch and its label. `children` follow the label. */
export function LegendItem({ label, color, borderColor = color, style, children }) {
  return (
    <View style={[styles.item, style]}>
      <View style={[styles.swatch, { backgroundColor: color, borderColor }]} />
      <Typography variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </Typography>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 8, height: 8, borderRadius: 3, borderWidth: 1 },
  label: { flexGrow: 1, flexShrink: 1 },
});
