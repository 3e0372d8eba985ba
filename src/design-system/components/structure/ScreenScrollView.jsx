import { Platform, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PANEL_GAP, SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { useFooterHeight } from './ScreenContainer';

/** Space kept between the caret and the keyboard, enough for the field's error message. */
const FOCUSED_FIELD_CLEARANCE = 48;

function useContentPadding() {
  const insets = useSafeAreaInsets();
  const hasFooter = useFooterHeight() > 0;
  return { paddingBottom: spacing[16] + (hasFooter ? 0 : insets.bottom) };
}

/** Scrolling screen content with the standard margins and panel gap. */
export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

/** A ScreenScrollView that keeps the focused field above the keyboard and the screen's footer. */
export function FormScrollView(scrollViewProps) {
  const contentPadding = useContentPadding();
  const footerHeight = useFooterHeight();
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FOCUSED_FIELD_CLEARANCE}
      keyboardDismissMode={Platform.select({ ios: 'interactive', android: 'on-drag' })}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, styles.form, contentPadding]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: PANEL_GAP,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing[4],
  },
  form: { gap: spacing[16] },
});
