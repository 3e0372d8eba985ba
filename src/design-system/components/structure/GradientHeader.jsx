import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useSyncExternalStore } from 'react';
import { StatusBar, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii } from '../../tokens/geometry';
import { GradientFill } from './GradientFill';

const RING_RADII = [90, 150, 210, 270];
const RING_CENTER = { top: 96, right: 18 };

/** Like `useIsFocused`, but true outside a navigator, where that hook throws. */
function useIsScreenFocused() {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', listener);
      const unsubscribeFromBlur = navigation?.addListener('blur', listener);
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromBlur?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

function getRingGeometry(radius) {
  return {
    top: RING_CENTER.top - radius,
    right: RING_CENTER.right - radius,
    width: radius * 2,
    height: radius * 2,
  };
}

/** A full-width gradient under the status bar, whose icons turn light while the screen is focused. */
export function GradientHeader({ hasRings = false, children }) {
  const styles = useStyles();
  const isScreenFocused = useIsScreenFocused();

  return (
    <View style={styles.header}>
      {isScreenFocused && <StatusBar barStyle="light-content" />}
      <GradientFill />
      {hasRings &&
        RING_RADII.map((radius) => (
          <View key={radius} style={[styles.ring, getRingGeometry(radius)]} />
        ))}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    overflow: 'hidden',
    backgroundColor: colors.gradientStart,
    borderBottomLeftRadius: radii.banner,
    borderBottomRightRadius: radii.banner,
  },
  ring: {
    position: 'absolute',
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.onGradientContainer,
    opacity: 0.6,
    pointerEvents: 'none',
  },
}));
