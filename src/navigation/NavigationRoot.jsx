import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectOrganisationId } from '../app/sessionSlice';
import { SheetProvider, useTheme } from '../design-system';
import { linking } from './linking';
import { NotificationRouter } from './NotificationRouter';
import { RootNavigator } from './RootNavigator';
import { ROUTES } from './routes';

const DASHBOARD_STATE = { routes: [{ name: ROUTES.TABS }] };

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  return useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background: colors.background, primary: colors.primary },
    };
  }, [colors, isDark]);
}

/** @param {{ ignoresLaunchLink: boolean }} props */
export function NavigationRoot({ ignoresLaunchLink }) {
  const theme = useNavigationTheme();
  const organisationId = useSelector(selectOrganisationId);
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer
      initialState={ignoresLaunchLink ? DASHBOARD_STATE : undefined}
      linking={linking}
      theme={theme}
      onReady={() => setIsReady(true)}
    >
      <SheetProvider>
        <RootNavigator />
      </SheetProvider>
      {isReady && organisationId && <NotificationRouter />}
    </NavigationContainer>
  );
}
