import { Pressable, StyleSheet } from 'react-native';

import { getHitSlop } from '../../tokens/geometry';
import { textVariants } from '../../tokens/typography';
import { Typography } from '../structure/Typography';

/** A button that is only text, with its hit area extended to the minimum target size. */
export function TextLink({ label, onPress, tone = 'violet', accessibilityLabel = label, style }) {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      hitSlop={getHitSlop(textVariants.labelMedium.lineHeight)}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      <Typography variant="labelMedium" tone={tone}>
        {label}
      </Typography>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
