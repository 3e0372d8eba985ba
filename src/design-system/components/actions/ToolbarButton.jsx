import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { getHitSlop, radii, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { PressableScale } from '../structure/PressableScale';
import { Typography } from '../structure/Typography';

export const TOOLBAR_BUTTON_SIZE = 44;

const ICON_COLORS = {
  outlined: 'textPrimary',
  plain: 'textSecondary',
  gradient: 'onPrimary',
  filled: 'onPrimary',
};

/**
 * An icon-only button.
 *
 * @param {object} props
 * @param {string} props.label The accessibility label.
 * @param {'outlined' | 'plain' | 'gradient' | 'filled'} [props.variant] `gradient` is for use on the gradient.
 * @param {number} [props.badgeCount] For example, the number of active filters.
 */
export function ToolbarButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  isRound = false,
  badgeCount = 0,
  disabled = false,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  return (
    <PressableScale
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} active` : label}
      onPress={onPress}
      disabled={disabled}
      hitSlop={getHitSlop(TOOLBAR_BUTTON_SIZE)}
      style={[
        styles.button,
        styles[variant],
        isRound && styles.round,
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      <Icon name={icon} size={22} color={ICON_COLORS[variant]} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Typography variant="labelSmall" color="onPrimary" allowFontScaling={false}>
            {badgeCount}
          </Typography>
        </View>
      )}
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: TOOLBAR_BUTTON_SIZE,
    height: TOOLBAR_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
  gradient: { backgroundColor: colors.onGradientContainer },
  filled: { backgroundColor: colors.primary },
  round: { borderRadius: radii.full },
  disabled: { opacity: 0.4 },
  badge: {
    position: 'absolute',
    top: -5,
    end: -5,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing[4],
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
}));
