import { View } from 'react-native';

import { MenuItem } from '../structure/MenuItem';
import { BottomSheet, sheetStyles } from './BottomSheet';

/**
 * A menu of actions. It closes before it runs the chosen one.
 *
 * @param {object} props
 * @param {{label: string, description?: string, icon: string, onPress: () => void, isDestructive?: boolean, disabled?: boolean}[]} props.actions
 */
export function ActionSheet({ isOpen, onClose, title, subtitle, actions }) {
  function runAction(action) {
    onClose();
    action.onPress();
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title} subtitle={subtitle}>
      <View style={sheetStyles.fullWidthRows}>
        {actions.map((action) => (
          <MenuItem
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            isDestructive={action.isDestructive}
            disabled={action.disabled}
            hasChevron={false}
            onPress={() => runAction(action)}
            style={sheetStyles.row}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
