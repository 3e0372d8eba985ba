import { useCallback } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { useHaptics } from '../../theme/ThemeProvider';
import { darkColors, darkTones } from '../../tokens/colors';
import { getHitSlop, radii, SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { textVariants } from '../../tokens/typography';
import { Icon } from '../structure/Icon';
import { Typography } from '../structure/Typography';

const SHORT_VISIBILITY_MS = 3000;
const LONG_VISIBILITY_MS = 6000;
/** Clears a tab bar or a sticky footer. */
const BOTTOM_CLEARANCE = 88;
const NO_ANIMATION = { type: 'timing', duration: 0 };

// The snackbar is dark in both themes.
const ICONS = {
  success: { name: 'check-circle', color: darkTones.green.text },
  error: { name: 'alert-circle', color: darkTones.red.text },
  info: { name: 'information', color: darkTones.violet.text },
};

function renderSnackbar({ type, text1, props, isVisible }) {
  return text1 ? (
    <SnackbarContent type={type} message={text1} isVisible={isVisible} {...props} />
  ) : null;
}

const TOAST_CONFIG = { success: renderSnackbar, error: renderSnackbar, info: renderSnackbar };

/** Displays the messages of `useSnackbar`. Render it once, above everything else. */
export function Snackbar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library avoids the keyboard on iOS only, and an edge-to-edge Android window never resizes.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        { bottom: Math.max(keyboardHeight, insets.bottom) },
      ]}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={BOTTOM_CLEARANCE}
        avoidKeyboard={false}
      />
    </View>
  );
}

/** Returns `showSnackbar(message, {type, actionLabel, onAction})`; `type` is success, error or info. */
export function useSnackbar() {
  const haptics = useHaptics();
  const isMotionReduced = useReducedMotion();

  return useCallback(
    (message, { type = 'success', actionLabel, onAction } = {}) => {
      if (type !== 'info') {
        haptics.triggerNotification(type);
      }
      AccessibilityInfo.announceForAccessibility(message);
      Toast.show({
        type,
        text1: message,
        props: { actionLabel, onAction },
        visibilityTime: type === 'error' || onAction ? LONG_VISIBILITY_MS : SHORT_VISIBILITY_MS,
        animationConfig: isMotionReduced ? NO_ANIMATION : undefined,
      });
    },
    [haptics, isMotionReduced],
  );
}

export function hideSnackbar() {
  Toast.hide();
}

function SnackbarContent({ type, message, isVisible, actionLabel, onAction }) {
  const styles = useStyles();

  function runAction() {
    hideSnackbar();
    onAction();
  }

  return (
    <View
      role="status"
      aria-hidden={!isVisible}
      style={[styles.snackbar, !(isVisible && onAction) && styles.passThrough]}
    >
      <Icon name={ICONS[type].name} style={{ color: ICONS[type].color }} />
      <Typography variant="labelMedium" style={styles.message}>
        {message}
      </Typography>
      {onAction && (
        <Pressable
          role="button"
          onPress={runAction}
          hitSlop={getHitSlop(textVariants.titleSmallBold.lineHeight)}
        >
          <Typography variant="titleSmallBold" style={styles.action}>
            {actionLabel}
          </Typography>
        </Pressable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ isDark, elevation }) => ({
  overlay: { pointerEvents: 'box-none' },
  snackbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    marginHorizontal: SCREEN_MARGIN,
    paddingHorizontal: spacing[16],
    paddingVertical: spacing[12],
    borderRadius: radii.panel,
    backgroundColor: isDark ? darkColors.surfaceSelected : darkColors.surfaceRaised,
    ...elevation.level3,
  },
  passThrough: { pointerEvents: 'none' },
  message: { flex: 1, color: darkColors.textPrimary },
  action: { color: darkTones.violet.text },
}));
