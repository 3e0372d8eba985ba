import { useState } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MIN_TARGET_SIZE, radii } from '../../tokens/geometry';
import { ToolbarButton } from '../actions/ToolbarButton';
import { Icon } from '../structure/Icon';
import { BaseTextInput } from './BaseTextInput';

/** A search field with a clear button. It reports every keystroke; the caller debounces. */
export function SearchInput({
  value,
  onChangeText,
  placeholder = 'Search',
  style,
  ...textInputProps
}) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View style={[styles.frame, isFocused && styles.focused, style]}>
      <Icon name="magnify" size={22} color="textTertiary" />
      <BaseTextInput
        role="searchbox"
        aria-label={placeholder}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...textInputProps}
      />
      {value ? (
        <ToolbarButton
          variant="plain"
          icon="close-circle"
          label="Clear search"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: MIN_TARGET_SIZE,
    paddingStart: 13,
    backgroundColor: colors.surface,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: tones.violet.graphic },
  clearButton: { marginVertical: -1 },
}));
