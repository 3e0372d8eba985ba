import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../../theme/ThemeProvider';
import { PANEL_PADDING, spacing } from '../../tokens/geometry';
import { MenuItem } from '../structure/MenuItem';
import { FieldError } from './FormField';
import { SwitchIndicator } from './SwitchIndicator';

/** A MenuItem that toggles `value` when pressed anywhere. */
export function SwitchItem({
  title,
  subtitle,
  value,
  onValueChange,
  disabled = false,
  error,
  ...menuItemProps
}) {
  const haptics = useHaptics();

  function toggleValue() {
    haptics.triggerSelection();
    onValueChange(!value);
  }

  return (
    <View>
      <MenuItem
        role="switch"
        aria-checked={Boolean(value)}
        accessibilityLabel={title}
        accessibilityHint={subtitle}
        title={title}
        subtitle={subtitle}
        trailing={<SwitchIndicator isOn={Boolean(value)} disabled={disabled} />}
        hasChevron={false}
        onPress={toggleValue}
        disabled={disabled}
        {...menuItemProps}
      />
      <FieldError message={error} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: PANEL_PADDING, paddingBottom: spacing[12] },
});
