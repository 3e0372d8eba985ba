import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { createFakeServices } from '../../test/fakeServices';
import { createNotifications } from './notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const MESSAGE = {
  kind: 'transfer',
  title: 'Owen Castillo',
  body: 'Wants financing',
  callId: 'call-1',
  meetingId: null,
};

let notifications;

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(null);
  notifications = createNotifications({ storage: createFakeServices().storage });
});

async function displayNotification(message = MESSAGE) {
  await notifications.display(message);
  return { id: 'notification-1', ...notifee.displayNotification.mock.lastCall[0] };
}

function emitEvent(subscribeMock, notification, type = EventType.PRESS) {
  return subscribeMock.mock.lastCall[0]({ type, detail: { notification } });
}

function subscribeToPresses() {
  const listener = jest.fn();
  notifications.subscribeToPresses(listener);
  return listener;
}

describe('permission', () => {
  test.each([
    ['ios', 'NOT_DETERMINED', 'undetermined'],
    ['ios', 'DENIED', 'denied'],
    ['ios', 'PROVISIONAL', 'granted'],
    ['android', 'AUTHORIZED', 'granted'],
    ['android', 'DENIED', 'undetermined'],
  ])('before any request on %s, %s is %s', async (platform, status, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    expect(await notifications.getPermission()).toBe(expected);
  });

  test('a refused request on Android is denied', async () => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus.DENIED,
    });
    expect(await notifications.requestPermission()).toBe('denied');
  });

  test('openSettings opens the app settings on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await notifications.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('display', () => {
  test('a transfer uses a high-importance channel', async () => {
    const { android } = await displayNotification();
    expect(notifee.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: android.channelId, importance: AndroidImportance.HIGH }),
    );
  });

  test.each([
    ['android', 'R&amp;D &lt;b>Ltd'],
    ['ios', 'R&D <b>Ltd'],
  ])('markup in a title stays text on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const { title } = await displayNotification({ ...MESSAGE, title: 'R&D <b>Ltd' });
    expect(title).toBe(expected);
  });
});

describe('presses', () => {
  test('a foreground press is reported', async () => {
    const listener = subscribeToPresses();
    await emitEvent(notifee.onForegroundEvent, await displayNotification());
    expect(listener).toHaveBeenCalledWith(MESSAGE);
  });

  test('a background press waits for a subscriber', async () => {
    await emitEvent(notifee.onBackgroundEvent, await displayNotification());
    expect(subscribeToPresses()).toHaveBeenCalledWith(MESSAGE);
  });

  test('the press that launched the app is reported', async () => {
    notifee.getInitialNotification.mockResolvedValue({ notification: await displayNotification() });
    const listener = subscribeToPresses();
    await waitFor(() => expect(listener).toHaveBeenCalledWith(MESSAGE));
  });

  test('a press that arrives by two routes is reported once', async () => {
    const notification = await displayNotification();
    notifee.getInitialNotification.mockResolvedValue({ notification });
    await emitEvent(notifee.onBackgroundEvent, notification);

    const listener = subscribeToPresses();
    await notifee.getInitialNotification.mock.results[0].value;

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a dismissal is not a press', async () => {
    const listener = subscribeToPresses();
    await emitEvent(notifee.onForegroundEvent, await displayNotification(), EventType.DISMISSED);
    expect(listener).not.toHaveBeenCalled();
  });

  test('cancelAll drops a waiting press, so that the next account does not receive it', async () => {
    await emitEvent(notifee.onBackgroundEvent, await displayNotification());
    await notifications.cancelAll();
    expect(subscribeToPresses()).not.toHaveBeenCalled();
  });
});
