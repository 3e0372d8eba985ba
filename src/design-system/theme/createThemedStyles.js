import { StyleSheet } from 'react-native';

import { useTheme } from './ThemeProvider';

/**
 * Returns a hook that yields the style sheet for the current theme. `buildStyles(theme)` runs
 * once per theme, not once per component.
 */
export function createThemedStyles(buildStyles) {
  const styleSheetsByTheme = new Map();

  return function useStyles() {
    const theme = useTheme();
    if (!styleSheetsByTheme.has(theme)) {
      styleSheetsByTheme.set(theme, StyleSheet.create(buildStyles(theme)));
    }
    return styleSheetsByTheme.get(theme);
  };
}
