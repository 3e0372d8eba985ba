import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

export function Separator({ inset = 0 }) {
  const styles = useStyles();
  return <View style={[styles.line, { marginStart: inset }]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: { height: 1, backgroundColor: colors.outline },
}));
