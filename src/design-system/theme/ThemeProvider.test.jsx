import { renderHook } from '@testing-library/react-native';
import { useColorScheme } from 'react-native';

import { ThemeProvider, useTheme } from './ThemeProvider';

test.each([
  { appearance: 'system', systemColorScheme: 'dark', isDark: true },
  { appearance: 'system', systemColorScheme: null, isDark: false },
  { appearance: 'light', systemColorScheme: 'dark', isDark: false },
  { appearance: 'dark', systemColorScheme: 'light', isDark: true },
])(
  'appearance $appearance under system scheme $systemColorScheme gives isDark $isDark',
  ({ appearance, systemColorScheme, isDark }) => {
    useColorScheme.mockReturnValue(systemColorScheme);
    const { result } = renderHook(useTheme, {
      wrapper: ({ children }) => <ThemeProvider appearance={appearance}>{children}</ThemeProvider>,
    });
    expect(result.current.isDark).toBe(isDark);
  },
);
