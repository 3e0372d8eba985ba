import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { textVariants } from '../../tokens/typography';
import { Icon } from '../structure/Icon';
import { BaseTextInput } from './BaseTextInput';
import { FormField, useFieldFrameStyle } from './FormField';

/** A labelled text field. `style` applies to the whole field and `inputStyle` to the text input. */
export function FormInput({
  label,
  error,
  hint,
  icon,
  isOptional,
  disabled = false,
  multiline = false,
  onFocus,
  onBlur,
  style,
  inputStyle,
  ...textInputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useFieldFrameStyle({ isFocused, hasError: Boolean(error), disabled });

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <FormField label={label} isOptional={isOptional} error={error} hint={hint} style={style}>
      <View style={frameStyle}>
        {icon && <Icon name={icon} color="textTertiary" tone={isFocused ? 'violet' : undefined} />}
        <BaseTextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          readOnly={disabled}
          multiline={multiline}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[multiline && styles.multiline, inputStyle]}
          {...textInputProps}
        />
      </View>
    </FormField>
  );
}

/** A FormInput with the phone keypad. The value stays as typed; the form's schema validates it. */
export function PhoneInput(formInputProps) {
  return (
    <FormInput
      icon="phone-outline"
      inputMode="tel"
      autoComplete="tel"
      autoCorrect={false}
      {...formInputProps}
    />
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 116,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: textVariants.bodyMedium.lineHeight,
    textAlignVertical: 'top',
  },
});
