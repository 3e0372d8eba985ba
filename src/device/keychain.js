import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.leadline.app.session';
const USERNAME = 'token';

/** @type {import('../app/services').Keychain} */
export const keychain = {
  async getToken() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      // iOS: excluded from restores to another phone.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      // Android: a Keystore key that needs no biometric prompt.
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
