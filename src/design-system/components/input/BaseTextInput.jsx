import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useId } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, textVariants } from '../../tokens/typography';

/** A themed text input without a frame. Inside a bottom sheet, it lifts the sheet above the keyboard. */
export function BaseTextInput({ onFocus, style, ...textInputProps }) {
  const { colors, tones, isDark } = useTheme();
  const inputId = useId();
  // Undefined outside a sheet. A sheet ignores the keyboard until an input sets its `target`.
  const sheetKeyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  function handleFocus(event) {
    sheetKeyboardState?.set((state) => ({ ...state, target: inputId }));
    onFocus?.(event);
  }

  return (
    <TextInput
      onFocus={handleFocus}
      placeholderTextColor={colors.textTertiary}
      cursorColor={tones.violet.graphic}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, { color: colors.textPrimary }, style]}
      {...textInputProps}
    />
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: on iOS it moves single-line text off centre.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 0,
    fontFamily: textVariants.bodyMedium.fontFamily,
    fontSize: textVariants.bodyMedium.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
