import { Pressable, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';

/** A list row that is tinted while pressed. Without `onPress` it is a plain view. */
export function PressableRow({ onPress, disabled, style, ...viewProps }) {
  const styles = useStyles();
  if (!onPress) {
    return <View style={style} {...viewProps} />;
  }
  return (
    <Pressable
      role="button"
      onPress={onPress}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pressed: { backgroundColor: colors.surfaceMuted },
}));
