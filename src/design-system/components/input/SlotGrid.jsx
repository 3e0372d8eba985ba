import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHaptics } from '../../theme/ThemeProvider';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { MIN_TARGET_SIZE, radii, spacing } from '../../tokens/geometry';
import { PressableScale } from '../structure/PressableScale';
import { Typography } from '../structure/Typography';

const CELL_PADDING = 4;

/** @param {{slots: {key: string, label: string, accessibilityLabel?: string}[]}} props */
export function SlotGrid({ title, slots, selectedKey, onSelect }) {
  const styles = useStyles();
  const haptics = useHaptics();
  const cellWidth = useIsLargeText() ? '50%' : '25%';

  function selectSlot(slot) {
    haptics.triggerSelection();
    onSelect(slot.key);
  }

  return (
    <View style={styles.section}>
      {title ? (
        <Typography variant="labelMedium" color="textSecondary">
          {title}
        </Typography>
      ) : null}
      <View role="radiogroup" aria-label={title} style={styles.grid}>
        {slots.map((slot) => {
          const isSelected = slot.key === selectedKey;
          return (
            <View key={slot.key} style={[styles.cell, { width: cellWidth }]}>
              <PressableScale
                role="radio"
                aria-label={slot.accessibilityLabel ?? slot.label}
                aria-checked={isSelected}
                onPress={() => selectSlot(slot)}
                style={[styles.slot, isSelected && styles.selected]}
              >
                <Typography variant="metricSmall" color={isSelected ? 'onPrimary' : 'textPrimary'}>
                  {slot.label}
                </Typography>
              </PressableScale>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  section: { gap: spacing[8] },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
