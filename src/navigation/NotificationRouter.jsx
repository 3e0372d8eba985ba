import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../app/services';
import { ROUTES } from './routes';

async function requestPermissionOnce(notifications) {
  if ((await notifications.getPermission()) === 'undetermined') {
    await notifications.requestPermission();
  }
}

/** Asks for the notification permission and opens the screen of each pressed notification. */
export function NotificationRouter() {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(() => {
    requestPermissionOnce(notifications);
  }, [notifications]);

  useEffect(
    () =>
      notifications.subscribeToPresses(({ kind, callerName, reason, callId, meetingId }) => {
        if (kind === 'transfer' && callId) {
          navigation.navigate(ROUTES.INCOMING_TRANSFER, { callId, callerName, reason });
        } else if (meetingId) {
          navigation.navigate(ROUTES.MEETING_DETAIL, { meetingId });
        }
      }),
    [navigation, notifications],
  );

  return null;
}
