import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../app/services';

/**
 * Returns `[permission, requestPermission]`. The permission is read again whenever the app returns
 * to the foreground, because the user changes it in the phone's settings.
 */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const [permission, setPermission] = useState();

  useEffect(() => {
    const readPermission = () => notifications.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', readPermission);
    return () => subscription.remove();
  }, [notifications]);

  const requestPermission = useCallback(
    () => notifications.requestPermission().then(setPermission),
    [notifications],
  );
  return [permission, requestPermission];
}
