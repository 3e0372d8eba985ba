import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { SheetHeader, SheetModal } from './SheetModal';

/**
 * A sheet as tall as its content, scrolling beyond the screen's height.
 *
 * `children` render in a portal: they see only the contexts above BottomSheetModalProvider, so
 * pass them the screen's `navigation` or form `control` as props.
 */
export function BottomSheet({ isOpen, onClose, title, subtitle, footer, children }) {
  const insets = useSafeAreaInsets();
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing[16]) }]}
        >
          <SheetHeader title={title} subtitle={subtitle} />
          {children}
          {footer}
        </View>
      </BottomSheetScrollView>
    </SheetModal>
  );
}

export const sheetStyles = {
  /** Extends rows to the edges of the sheet. */
  fullWidthRows: { marginHorizontal: -SCREEN_MARGIN },
  row: { paddingHorizontal: SCREEN_MARGIN },
};

const styles = StyleSheet.create({
  content: { gap: spacing[16], paddingHorizontal: SCREEN_MARGIN },
});
