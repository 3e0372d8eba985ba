import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCREEN_MARGIN, spacing } from '../../../design-system';

/** Keeps its latest message in view, above a StickyFooter and the keyboard. */
export function MessageScrollView({ children }) {
  const scrollViewRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const insets = useSafeAreaInsets();
  const scrollToEnd = () => scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });

  return (
    <KeyboardChatScrollView
      ref={scrollViewRef}
      // The part of the footer's bottom padding that the keyboard covers.
      offset={Math.max(0, insets.bottom - spacing[12])}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardChatScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: SCREEN_MARGIN, paddingVertical: spacing[12] },
});
