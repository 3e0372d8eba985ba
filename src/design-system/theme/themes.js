import { darkColors, darkTones, lightColors, lightTones } from '../tokens/colors';
import { darkElevation, lightElevation } from '../tokens/elevation';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  tones: lightTones,
  elevation: lightElevation,
};

export const darkTheme = {
  isDark: true,
  colors: darkColors,
  tones: darkTones,
  elevation: darkElevation,
};
