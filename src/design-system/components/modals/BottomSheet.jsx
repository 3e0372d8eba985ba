import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { SheetHeader, SheetModal } from './SheetModal';

/**
 * A sheet as tall as its content. Beyond the available height, `children` scroll and `footer`
 * stays in view.
 *
 * Both render in a portal: they see only the contexts above SheetProvider, so pass them the
 * screen's `navigation` or form `control` as props.
 */
export function BottomSheet({ isOpen, onClose, ...contentProps }) {
  if (!isOpen) {
    return null;
  }
  return (
    <SheetModal onClose={onClose}>
      <SheetContent onClose={onClose} {...contentProps} />
    </SheetModal>
  );
}

// The sheet takes its height from the scroll content alone, so the content reserves the footer's
// height and the footer overlaps that space.
function SheetContent({ onClose, title, subtitle, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomPadding = Math.max(insets.bottom, spacing[16]);

  return (
    <>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
        >
          <SheetHeader title={title} subtitle={subtitle} />
          {children}
        </View>
      </BottomSheetScrollView>
      {footer ? (
        <View
          onAccessibilityEscape={onClose}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={[styles.footer, { marginTop: -footerHeight, paddingBottom: bottomPadding }]}
        >
          {footer}
        </View>
      ) : null}
    </>
  );
}

export const sheetStyles = {
  /** Extends rows to the edges of the sheet. */
  fullWidthRows: { marginHorizontal: -SCREEN_MARGIN },
  row: { paddingHorizontal: SCREEN_MARGIN },
};

const useStyles = createThemedStyles(({ colors }) => ({
  content: { gap: spacing[16], paddingHorizontal: SCREEN_MARGIN },
  footer: {
    gap: spacing[12],
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing[16],
    backgroundColor: colors.surfaceRaised,
  },
}));
