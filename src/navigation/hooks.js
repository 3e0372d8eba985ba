import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useRole } from '../app/sessionHooks';
import { canOpenRoute, ROUTES } from './routes';

/** Returns `(routeName) => boolean`, for hiding entry points that the member's role cannot use. */
export function useCanOpenRoute() {
  const role = useRole();
  return useCallback((routeName) => canOpenRoute(role, routeName), [role]);
}

/** Returns `(tabName, params) => void`, which closes any screens above the tabs. */
export function useOpenTab() {
  const navigation = useNavigation();
  return useCallback(
    (tabName, params) =>
      navigation.navigate(ROUTES.TABS, { screen: tabName, params }, { pop: true }),
    [navigation],
  );
}
