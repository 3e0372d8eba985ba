import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { spacing } from '../../tokens/geometry';
import { LARGE_TEXT_FONT_SCALE } from '../../tokens/typography';
import { Typography } from '../structure/Typography';
import { BaseTextInput } from './BaseTextInput';
import { FormField, useFieldFrameStyle } from './FormField';

/**
 * One box per digit, under a single invisible input so that paste and autofill work.
 * `onComplete(code)` runs when the last digit is entered.
 */
export function CodeInput({
  value,
  onChangeText,
  onComplete,
  error,
  length = 6,
  ...textInputProps
}) {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, length - 1);

  // The input has no `maxLength`, which would truncate a pasted "123 456" before this runs.
  function handleChangeText(text) {
    const code = text.replace(/\D/g, '').slice(0, length);
    if (code === value) {
      return;
    }
    onChangeText(code);
    if (code.length === length) {
      onComplete?.(code);
    }
  }

  return (
    <FormField error={error}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => (
            <DigitBox
              key={index}
              digit={value[index]}
              isFocused={isFocused && index === activeIndex}
              hasError={Boolean(error)}
            />
          ))}
        </View>
        <BaseTextInput
          aria-label={`${length}-digit code`}
          value={value}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          selectionColor={colors.transparent}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.transparent }]}
          {...textInputProps}
        />
      </View>
    </FormField>
  );
}

function DigitBox({ digit, ...frameState }) {
  const frameStyle = useFieldFrameStyle(frameState);
  return (
    <View style={[frameStyle, styles.box]}>
      <Typography variant="headlineMedium" maxFontSizeMultiplier={LARGE_TEXT_FONT_SCALE}>
        {digit}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing[8] },
  box: { flex: 1, justifyContent: 'center', minHeight: 56, paddingHorizontal: 0 },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02 },
});
