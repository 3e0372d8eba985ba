import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';

import { useForegroundColor } from '../../theme/ThemeProvider';

/** A Material Design icon. Screen readers skip it: the control around it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary', tone, style }) {
  const foregroundColor = useForegroundColor({ color, tone });
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={foregroundColor}
      style={style}
    />
  );
}
