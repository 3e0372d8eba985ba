import { BottomSheetBackdrop, BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radii, spacing } from '../../tokens/geometry';
import { timings } from '../../tokens/motion';
import { Typography } from '../structure/Typography';
import { useSheetRegistration } from './SheetProvider';
import { hideSnackbar } from './Snackbar';

/**
 * A bottom sheet that is presented while it is mounted; the library animates it out on unmount.
 * It calls `onClose` for a drag, a backdrop press, Android back or its screen losing focus.
 * Without `snapPoints`, it takes the height of its scrollable child.
 */
export function SheetModal({ onClose, snapPoints, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    Keyboard.dismiss();
    hideSnackbar();
    modalRef.current.present();
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  useAndroidBack(onClose);
  useSheetRegistration();

  // The sheet renders above the navigator, so it would cover a screen opened by a notification.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  // `onDismiss` also fires after an unmount, when the caller may already have reopened the sheet.
  function handleDismiss() {
    if (isMountedRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={handleDismiss}
      stackBehavior="push"
      snapPoints={snapPoints}
      enableDynamicSizing={!snapPoints}
      topInset={insets.top + spacing[12]}
      animationConfigs={timings.long}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      // The default, true, merges all of the content into one VoiceOver element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      containerComponent={ModalContainer}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      backgroundStyle={styles.background}
    >
      {children}
    </BottomSheetModal>
  );
}

export function SheetHeader({ title, subtitle }) {
  const styles = useStyles();
  if (!title) {
    return null;
  }
  return (
    <View style={styles.header}>
      <Typography role="heading" variant="headlineMedium">
        {title}
      </Typography>
      {subtitle ? (
        <Typography variant="bodySmall" color="textSecondary">
          {subtitle}
        </Typography>
      ) : null}
    </View>
  );
}

// Subscribes once: the latest subscription runs first, so the topmost sheet must stay the latest.
function useAndroidBack(onBack) {
  const onBackRef = useRef(onBack);

  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function ModalContainer({ children }) {
  const styles = useStyles();
  return (
    <View role="dialog" aria-modal style={[StyleSheet.absoluteFill, styles.container]}>
      {children}
    </View>
  );
}

function Backdrop({ style, ...backdropProps }) {
  const styles = useStyles();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Close"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, styles.backdrop]}
    />
  );
}

function Background({ style }) {
  return <View style={style} />;
}

function Handle() {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { pointerEvents: 'box-none' },
  backdrop: { backgroundColor: colors.scrim },
  background: {
    backgroundColor: colors.surfaceRaised,
    borderTopLeftRadius: radii.modal,
    borderTopRightRadius: radii.modal,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing[8],
    marginBottom: spacing[12],
    borderRadius: radii.full,
    backgroundColor: colors.outlineStrong,
  },
  header: { gap: 2 },
}));
