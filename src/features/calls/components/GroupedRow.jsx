import { View } from 'react-native';
import { createThemedStyles, radii } from '../../../design-system';

/** One slice of a card whose rows are separate items of a virtualised list. */
export function GroupedRow({ isFirst, isLast, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last, style]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.panel, borderTopRightRadius: radii.panel },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
}));
