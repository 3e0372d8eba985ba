import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, useContext, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const SetOpenSheetCountContext = createContext(null);

/** Presents sheets above `children`, which it hides from TalkBack while a sheet is open. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  // `aria-modal` on the sheet does the same for VoiceOver, but has no effect on Android.
  const isHidden = Platform.OS === 'android' && openSheetCount > 0;

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          // A flattened view would re-parent the native screens whenever `isHidden` changes.
          collapsable={false}
          importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the caller as an open sheet while it is mounted. */
export function useSheetRegistration() {
  const setOpenSheetCount = useContext(SetOpenSheetCountContext);

  useEffect(() => {
    setOpenSheetCount?.((count) => count + 1);
    return () => setOpenSheetCount?.((count) => count - 1);
  }, [setOpenSheetCount]);
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
