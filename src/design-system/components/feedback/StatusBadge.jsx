import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../tokens/geometry';
import { PulsingDot } from '../data/PulsingDot';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

/** A status in words and colour, marked by a dot or by `icon`. */
export function StatusBadge({ label, tone = 'grey', isPulsing = false, icon, style }) {
  const { container, graphic } = useTheme().tones[tone];

  function renderMarker() {
    if (icon) {
      return <Icon name={icon} size={14} tone={tone} />;
    }
    return isPulsing ? (
      <PulsingDot color={graphic} size={7} style={styles.pulsingDot} />
    ) : (
      <View style={[styles.dot, { backgroundColor: graphic }]} />
    );
  }

  // The outer row keeps the badge at its own size in both row and column parents.
  return (
    <View style={[styles.frame, style]}>
      <View style={[styles.badge, { backgroundColor: container }]}>
        {renderMarker()}
        <Typography variant="labelSmall" tone={tone} numberOfLines={1} style={styles.label}>
          {label}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: spacing[8],
    paddingVertical: 3,
    borderRadius: radii.full,
  },
  dot: { width: 7, height: 7, borderRadius: radii.full },
  pulsingDot: { marginEnd: 2 },
  label: { flexShrink: 1 },
});
