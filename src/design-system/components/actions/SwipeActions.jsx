import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useTheme } from '../../theme/ThemeProvider';
import { radii, spacing } from '../../tokens/geometry';
import { Icon } from '../structure/Icon';
import { PressableScale } from '../structure/PressableScale';
import { Typography } from '../structure/Typography';

/** Returns the props that offer swipe `actions` to screen readers. Spread them on the row itself. */
export function getAccessibilityActionProps(actions) {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}

/**
 * Reveals `actions` when the row is swiped towards the leading edge.
 *
 * @param {object} props
 * @param {{label: string, icon: string, tone?: string, onPress: () => void}[]} props.actions
 * @param {string} [props.itemKey] In a recycling list, the item's ID; a change closes the row.
 */
export function SwipeActions({ actions, itemKey, children }) {
  const { tones } = useTheme();
  const swipeableRef = useRef(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen, itemKey]);

  function runAction(action) {
    swipeableRef.current?.close();
    action.onPress();
  }

  function renderActions() {
    return (
      <View aria-hidden={!isOpen} style={styles.actions}>
        {actions.map(({ tone = 'violet', ...action }) => (
          <PressableScale
            key={action.label}
            aria-label={action.label}
            onPress={() => runAction(action)}
            style={[styles.action, { backgroundColor: tones[tone].container }]}
          >
            <Icon name={action.icon} size={22} tone={tone} />
            <Typography variant="labelSmall" tone={tone} numberOfLines={1} allowFontScaling={false}>
              {action.label}
            </Typography>
          </PressableScale>
        ))}
      </View>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      enabled={actions.length > 0}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing[8], paddingStart: spacing[8] },
  action: {
    minWidth: 72,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing[4],
    paddingHorizontal: spacing[8],
    borderRadius: radii.panel,
  },
});
