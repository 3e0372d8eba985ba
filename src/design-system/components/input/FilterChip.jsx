import { ScrollView } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHaptics } from '../../theme/ThemeProvider';
import { getHitSlop, radii, SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { PressableScale } from '../structure/PressableScale';
import { Typography } from '../structure/Typography';

const CHIP_HEIGHT = 36;
const VERTICAL_HIT_SLOP = { top: getHitSlop(CHIP_HEIGHT), bottom: getHitSlop(CHIP_HEIGHT) };

/** A toggle with an optional `count`. With `onRemove`, an applied filter that a press removes. */
export function FilterChip({
  label,
  count,
  isSelected = false,
  onPress,
  onRemove,
  disabled = false,
}) {
  const styles = useStyles();
  const haptics = useHaptics();
  const hasCount = count !== undefined && count !== null;
  const isFilled = isSelected && !onRemove;
  const foreground = onRemove
    ? { tone: 'violet' }
    : { color: isFilled ? 'onPrimary' : 'textSecondary' };
  const toggleLabel = hasCount ? `${label}, ${count}` : label;

  function handlePress() {
    haptics.triggerSelection();
    (onRemove ?? onPress)();
  }

  return (
    <PressableScale
      aria-label={onRemove ? `Remove filter ${label}` : toggleLabel}
      aria-selected={isFilled}
      disabled={disabled}
      hitSlop={VERTICAL_HIT_SLOP}
      onPress={handlePress}
      style={[
        styles.chip,
        isFilled && styles.selected,
        onRemove && styles.removable,
        disabled && styles.disabled,
      ]}
    >
      <Typography variant="labelMedium" numberOfLines={1} style={styles.label} {...foreground}>
        {label}
      </Typography>
      {hasCount && (
        <Typography variant="metricTiny" {...foreground}>
          {count}
        </Typography>
      )}
      {onRemove && <Icon name="close" size={16} {...foreground} />}
    </PressableScale>
  );
}

/** A horizontal scroller of chips. Give it the full screen width; it adds the margins itself. */
export function ChipRow({ style, children }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, style]}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    maxWidth: 280,
    paddingHorizontal: 13,
    backgroundColor: colors.surface,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  removable: { backgroundColor: tones.violet.container, borderColor: tones.violet.container },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  // The vertical padding contains the chips' hit slop, which a scroll view would clip.
  rowContent: { gap: spacing[8], paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
}));
