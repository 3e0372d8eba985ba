import { StyleSheet, View } from 'react-native';

import { useHaptics } from '../../theme/ThemeProvider';
import { PANEL_PADDING } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { MenuItem } from '../structure/MenuItem';

/** One row of a single-choice list. `trailing` sits outside the radio, so it can be a button. */
export function OptionItem({
  label,
  description,
  leading,
  trailing,
  isSelected,
  onPress,
  disabled = false,
  style,
}) {
  const haptics = useHaptics();

  function selectOption() {
    haptics.triggerSelection();
    onPress();
  }

  return (
    <View style={styles.row}>
      <MenuItem
        role="radio"
        aria-checked={isSelected}
        title={label}
        subtitle={description}
        leading={leading}
        trailing={
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={24}
            color="outlineStrong"
            tone={isSelected ? 'violet' : undefined}
          />
        }
        hasChevron={false}
        onPress={selectOption}
        disabled={disabled}
        style={[styles.option, style]}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  option: { flex: 1 },
  trailing: { paddingEnd: PANEL_PADDING },
});
