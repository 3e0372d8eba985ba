import { StyleSheet, Text } from 'react-native';

import { useForegroundColor } from '../../theme/ThemeProvider';
import { getMaxFontScale, textVariants } from '../../tokens/typography';

/**
 * @param {object} props
 * @param {keyof textVariants} [props.variant]
 * @param {string} [props.color] Name of a colour token.
 * @param {string} [props.tone] Name of a tone; overrides `color`.
 * @param {boolean} [props.isTabular] Equal-width digits, for running timers.
 */
export function Typography({
  variant = 'bodyMedium',
  color = 'textPrimary',
  tone,
  align,
  isTabular = false,
  style,
  ...textProps
}) {
  const foregroundColor = useForegroundColor({ color, tone });
  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        styles.text,
        variantStyles[variant],
        { color: foregroundColor, textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create({ ...textVariants });

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  tabular: { fontVariant: ['tabular-nums'] },
});
