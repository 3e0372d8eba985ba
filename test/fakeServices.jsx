import { useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';
import { httpAdapter } from './mockServer';

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createFakeKeychain(initialToken) {
  let token = initialToken;
  return {
    getToken: jest.fn(async () => token),
    setToken: jest.fn(async (value) => {
      token = value;
    }),
    clearToken: jest.fn(async () => {
      token = null;
    }),
  };
}

function createFakeStorage() {
  const values = new Map();
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
    removeItem: async (key) => values.delete(key),
  };
}

function createFakeNetwork() {
  const { subscribe, emit } = createEmitter();
  let isConnected = true;
  return {
    subscribe(listener) {
      listener(isConnected);
      return subscribe(listener);
    },
    setConnected(value) {
      isConnected = value;
      emit(value);
    },
  };
}

function createFakeNotifications() {
  const { subscribe, emit } = createEmitter();
  return {
    getPermission: jest.fn(async () => 'granted'),
    requestPermission: jest.fn(async () => 'granted'),
    openSettings: jest.fn(async () => {}),
    display: jest.fn(async () => {}),
    cancelAll: jest.fn(async () => {}),
    subscribeToPresses: jest.fn(subscribe),
    press: emit,
  };
}

function createFakeAudioCache() {
  const uris = new Map();
  return {
    uris,
    getUri: jest.fn(async (key) => uris.get(key) ?? null),
    download: jest.fn(async (key) => uris.set(key, `file:///cache/${key}`).get(key)),
    remove: jest.fn(async (key) => uris.delete(key)),
    clear: jest.fn(async () => uris.clear()),
  };
}

/** Has the test ID `audio`, so that a test can read its props and fire its events. */
function createFakeAudio() {
  const seek = jest.fn();
  function Audio({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ seek }));
    return <View testID="audio" {...props} />;
  }
  return Object.assign(Audio, { seek });
}

function TimePicker({ value, onChange, accessibilityLabel }) {
  return (
    <TextInput accessibilityLabel={accessibilityLabel} value={value} onChangeText={onChange} />
  );
}

function createFakeSocket() {
  const socket = {
    send: jest.fn(),
    close: jest.fn(),
    receive: (message) => socket.onmessage?.({ data: JSON.stringify(message) }),
  };
  return socket;
}

/**
 * Returns in-memory services whose functions are Jest mocks.
 *
 * @param {{ token?: string }} [options] `token` is the keychain's initial content.
 * @returns {import('../src/app/services').Services}
 */
export function createFakeServices({ token = null } = {}) {
  return {
    serverUrl: 'https://api.leadline.example',
    appVersion: '1.0.0',
    httpAdapter,
    keychain: createFakeKeychain(token),
    storage: createFakeStorage(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    Audio: createFakeAudio(),
    audioCache: createFakeAudioCache(),
    documentPicker: { pickDocument: jest.fn(async () => null) },
    fileExporter: { saveFile: jest.fn(async () => true) },
    TimePicker,
    clipboard: { copyText: jest.fn() },
    haptics: { triggerSelection: jest.fn(), triggerNotification: jest.fn() },
    splashScreen: { hide: jest.fn() },
    openSocket: jest.fn(createFakeSocket),
  };
}

/** Returns the socket that the app opened last. */
export function getLatestSocket(services) {
  return services.openSocket.mock.results.at(-1).value;
}
