import { useContext } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';

import { useForegroundColor, useTheme } from '../../theme/ThemeProvider';
import { getHitSlop, radii, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { PressableScale } from '../structure/PressableScale';
import { Typography } from '../structure/Typography';
import { IsInButtonRowContext } from './ButtonRow';

const HEIGHTS = { large: 52, small: 44 };
/** In a narrower window, the buttons of a ButtonRow drop their icons to stay side by side. */
const MIN_PAIRED_ICON_WINDOW_WIDTH = 390;

function getAppearance({ variant, tone, disabled }, { colors, tones }) {
  if (disabled) {
    return {
      backgroundColor: variant === 'text' ? colors.transparent : colors.surfaceMuted,
      foreground: { color: 'textTertiary' },
    };
  }
  return {
    filled: { backgroundColor: colors.primary, foreground: { color: 'onPrimary' } },
    destructive: { backgroundColor: colors.destructive, foreground: { color: 'onPrimary' } },
    tonal: { backgroundColor: tones[tone].container, foreground: { tone } },
    text: { backgroundColor: colors.transparent, foreground: { tone } },
  }[variant];
}

/**
 * @param {object} props
 * @param {'filled' | 'tonal' | 'text' | 'destructive'} [props.variant]
 * @param {'large' | 'small'} [props.size]
 * @param {string} [props.tone] Colours the `tonal` and `text` variants.
 * @param {boolean} [props.isLoading] Shows a spinner and ignores presses.
 */
export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  tone = 'violet',
  icon,
  trailingIcon,
  isLoading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
  ...pressableProps
}) {
  const { backgroundColor, foreground } = getAppearance({ variant, tone, disabled }, useTheme());
  const spinnerColor = useForegroundColor(foreground);
  const isLarge = size === 'large';
  // Two labels with icons fit side by side on a phone only at a smaller size.
  const isCondensed = useContext(IsInButtonRowContext) && Boolean(icon);
  const isNarrowWindow = useWindowDimensions().width < MIN_PAIRED_ICON_WINDOW_WIDTH;
  const hasIcon = Boolean(icon) && !(isCondensed && isNarrowWindow);
  const iconSize = isLarge && !isCondensed ? 20 : 18;

  return (
    <PressableScale
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      onPress={onPress}
      disabled={disabled || isLoading}
      hitSlop={getHitSlop(HEIGHTS[size])}
      style={[
        styles.button,
        !isLarge && styles.small,
        isCondensed && styles.condensed,
        { minHeight: HEIGHTS[size], backgroundColor },
        style,
      ]}
      {...pressableProps}
    >
      <View style={[styles.content, isLoading && styles.hidden]}>
        {hasIcon && <Icon name={icon} size={iconSize} {...foreground} />}
        <Typography
          variant="titleSmallBold"
          align="center"
          style={[
            styles.label,
            isCondensed && styles.condensedLabel,
            !isLarge && styles.smallLabel,
          ]}
          {...foreground}
        >
          {label}
        </Typography>
        {trailingIcon && <Icon name={trailingIcon} size={iconSize} {...foreground} />}
      </View>
      {isLoading && (
        <ActivityIndicator aria-hidden color={spinnerColor} style={StyleSheet.absoluteFill} />
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    paddingHorizontal: spacing[12],
    paddingVertical: spacing[8],
    borderRadius: radii.control,
  },
  condensed: { paddingHorizontal: spacing[8] },
  small: { paddingHorizontal: 14 },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
  condensedLabel: { fontSize: 14 },
  smallLabel: { fontSize: 13, lineHeight: 18 },
});
