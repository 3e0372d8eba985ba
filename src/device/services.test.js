import Clipboard from '@react-native-clipboard/clipboard';
import NetInfo from '@react-native-community/netinfo';
import BootSplash from 'react-native-bootsplash';
import { trigger } from 'react-native-haptic-feedback';
import { setGenericPassword } from 'react-native-keychain';

import { clipboard } from './clipboard';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { network } from './network';
import { splashScreen } from './splashScreen';
import { storage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-keychain', () => {
  const credentialsByService = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    getGenericPassword: async ({ service }) => credentialsByService.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      credentialsByService.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => credentialsByService.delete(service),
  };
});

describe('keychain', () => {
  test('returns the stored token', async () => {
    await keychain.setToken('abc');
    expect(await keychain.getToken()).toBe('abc');
  });

  test('returns null after the token is cleared', async () => {
    await keychain.setToken('abc');
    await keychain.clearToken();
    expect(await keychain.getToken()).toBeNull();
  });

  test('keeps the token on this device, without a biometric prompt', async () => {
    await keychain.setToken('abc');
    expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});

describe('network', () => {
  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('reports isConnected %s as %s', (isConnected, expected) => {
    const listener = jest.fn();
    network.subscribe(listener);
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected });
    expect(listener).toHaveBeenCalledWith(expected);
  });

  test('does not poll a third party for reachability', () => {
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  });
});

test('storage returns a stored value', async () => {
  await storage.setItem('key', 'value');
  expect(await storage.getItem('key')).toBe('value');
});

test('clipboard copies text', () => {
  clipboard.copyText('secret');
  expect(Clipboard.setString).toHaveBeenCalledWith('secret');
});

test.each([
  ['success', 'notificationSuccess'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])('haptics maps %s to %s', (type, expected) => {
  haptics.triggerNotification(type);
  expect(trigger).toHaveBeenLastCalledWith(expected);
});

test('splashScreen fades out', () => {
  splashScreen.hide();
  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
