import { version } from '../../package.json';
import { Audio } from './Audio';
import { audioCache } from './audioCache';
import { documentPicker, fileExporter } from './files';
import { notifications } from './notifications';
import { TimePicker } from './TimePicker';

const TOKEN_KEY = 'keychain:token';

function subscribeToNetwork(listener) {
  const reportState = () => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

/** @type {import('../../src/app/services').Services} */
export const browserServices = {
  serverUrl: import.meta.env.VITE_SERVER_URL ?? 'http://127.0.0.1:8000',
  appVersion: version,
  keychain: {
    getToken: async () => localStorage.getItem(TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  storage: {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
  },
  network: { subscribe: subscribeToNetwork },
  notifications,
  Audio,
  audioCache,
  documentPicker,
  fileExporter,
  TimePicker,
  clipboard: { copyText: (text) => navigator.clipboard.writeText(text) },
  haptics: { triggerSelection() {}, triggerNotification() {} },
  splashScreen: { hide() {} },
  openSocket: (url) => new WebSocket(url),
};
