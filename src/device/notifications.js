import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { lightColors } from '../design-system/tokens/colors';

const PERMISSION_REQUESTED_KEY = 'isNotificationPermissionRequested';

const CHANNELS_BY_KIND = {
  transfer: {
    id: 'transfers',
    name: 'Incoming transfers',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
  meeting: {
    id: 'meetings',
    name: 'Meetings',
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  },
};

/** Notifee parses Android notification text as HTML, and a lead's name is arbitrary text. */
function escapeNotificationText(text) {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

async function displayMessage(message) {
  const channel = CHANNELS_BY_KIND[message.kind];
  const body = escapeNotificationText(message.body);
  await notifee.createChannel(channel);
  await notifee.displayNotification({
    title: escapeNotificationText(message.title),
    body,
    // Notifee rejects null and undefined data values, so the message travels as one string.
    data: { message: JSON.stringify(message) },
    android: {
      channelId: channel.id,
      importance: channel.importance,
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      pressAction: { id: 'default' },
      showTimestamp: true,
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
    },
    ios: { sound: 'default' },
  });
}

/**
 * Collects presses from the foreground, the background and a cold start. A cold start reports
 * the same press through two of these, so presses are deduplicated by notification ID.
 */
function createPressQueue() {
  const pressedIds = new Set();
  let pendingMessages = [];
  let activeListener = null;

  function flushMessages() {
    while (activeListener && pendingMessages.length > 0) {
      activeListener(pendingMessages.shift());
    }
  }

  function enqueuePress(notification) {
    if (!notification?.data?.message || pressedIds.has(notification.id)) {
      return;
    }
    pressedIds.add(notification.id);
    pendingMessages.push(JSON.parse(notification.data.message));
    flushMessages();
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      enqueuePress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    subscribe(listener) {
      activeListener = listener;
      flushMessages();
      notifee.getInitialNotification().then((launch) => enqueuePress(launch?.notification));
      return () => {
        if (activeListener === listener) {
          activeListener = null;
        }
      };
    },
    clear() {
      pendingMessages = [];
    },
  };
}

/**
 * Call once, while the entry module loads: Android delivers background presses before any
 * component mounts.
 *
 * @param {{storage: import('../app/services').Storage}} dependencies
 * @returns {import('../app/services').Notifications}
 */
export function createNotifications({ storage }) {
  const pressQueue = createPressQueue();

  async function getPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
      return 'granted';
    }
    // Android reports DENIED before the first request too; only iOS has NOT_DETERMINED.
    const isUndetermined =
      Platform.OS === 'android'
        ? (await storage.getItem(PERMISSION_REQUESTED_KEY)) === null
        : authorizationStatus === AuthorizationStatus.NOT_DETERMINED;
    return isUndetermined ? 'undetermined' : 'denied';
  }

  return {
    getPermission,
    async requestPermission() {
      await notifee.requestPermission();
      await storage.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return getPermission();
    },
    // Notifee's openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),
    display: displayMessage,
    async cancelAll() {
      pressQueue.clear();
      await notifee.cancelAllNotifications();
    },
    subscribeToPresses: pressQueue.subscribe,
  };
}
