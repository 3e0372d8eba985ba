import { Children, createContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../theme/useIsLargeText';
import { spacing } from '../../tokens/geometry';

export const IsInButtonRowContext = createContext(false);

/** Buttons side by side. They stack at large text sizes, or when their labels do not fit. */
export function ButtonRow({ children }) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} style={isLargeText ? styles.stackedCell : styles.cell}>
          <IsInButtonRowContext value>{button}</IsInButtonRowContext>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  cell: { flexGrow: 1, minWidth: '40%', maxWidth: '100%' },
  stackedCell: { width: '100%' },
});
