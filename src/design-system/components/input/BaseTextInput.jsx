import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '../../theme/ThemeProvider';
import { MAX_FONT_SCALE, textVariants } from '../../tokens/typography';
import { IsInsideSheetContext } from '../modals/SheetModal';

/** A themed text input without a frame. Inside a bottom sheet, it lifts the sheet above the keyboard. */
export function BaseTextInput({ style, ...textInputProps }) {
  const { colors, tones, isDark } = useTheme();
  const Input = useContext(IsInsideSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <Input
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
