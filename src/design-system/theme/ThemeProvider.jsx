import { createContext, useContext, useMemo } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './themes';

const ThemeContext = createContext(lightTheme);
const DeviceServicesContext = createContext(null);

/**
 * Supplies the theme, and the device services that design-system components call.
 *
 * @param {object} props
 * @param {'system' | 'light' | 'dark'} [props.appearance]
 */
export function ThemeProvider({ appearance = 'system', haptics, clipboard, TimePicker, children }) {
  const systemColorScheme = useColorScheme();
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const theme = colorScheme === 'dark' ? darkTheme : lightTheme;
  const deviceServices = useMemo(
    () => ({ haptics, clipboard, TimePicker }),
    [haptics, clipboard, TimePicker],
  );

  return (
    <ThemeContext value={theme}>
      <StatusBar barStyle={theme.isDark ? 'light-content' : 'dark-content'} />
      <DeviceServicesContext value={deviceServices}>{children}</DeviceServicesContext>
    </ThemeContext>
  );
}

export function useTheme() {
  return useContext(ThemeContext);
}

export function useDeviceServices() {
  return useContext(DeviceServicesContext);
}

export function useHaptics() {
  return useDeviceServices().haptics;
}

/** Returns the text colour of `tone` if given, otherwise the colour token named `color`. */
export function useForegroundColor({ color, tone }) {
  const { colors, tones } = useTheme();
  return tone ? tones[tone].text : colors[color];
}
