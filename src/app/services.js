import { createContext, useContext } from 'react';

/**
 * Everything that the app needs from its host. The entry point passes one implementation to
 * `<App>`; `src/device` holds the phone's.
 *
 * @typedef {object} Services
 * @property {string} serverUrl Origin of the API, without a trailing slash.
 * @property {string} appVersion
 * @property {Keychain} keychain
 * @property {Storage} storage
 * @property {Network} network
 * @property {Notifications} notifications
 * @property {import('react').ComponentType<AudioProps>} Audio Plays audio and renders nothing.
 * @property {AudioCache} audioCache
 * @property {DocumentPicker} documentPicker
 * @property {FileExporter} fileExporter
 * @property {import('react').ComponentType<TimePickerProps>} TimePicker
 * @property {{ copyText: (text: string) => void }} clipboard
 * @property {Haptics} haptics
 * @property {{ hide: () => void }} splashScreen
 * @property {(url: string) => WebSocket} openSocket
 * @property {import('axios').AxiosAdapter} [httpAdapter] Replaces axios's default transport.
 */

/**
 * @typedef {object} Keychain
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 */

/**
 * @typedef {object} Storage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} Network
 * @property {(listener: (isConnected: boolean) => void) => () => void} subscribe Reports the
 *   current state, then each change. Returns the unsubscribe function.
 */

/**
 * @typedef {object} PushMessage
 * @property {'transfer' | 'meeting'} kind
 * @property {string} title
 * @property {string} body
 * @property {string} [callId]
 * @property {string} [callerName] Of a transfer.
 * @property {string} [reason] Of a transfer.
 * @property {string} [meetingId]
 *
 * @typedef {'granted' | 'denied' | 'undetermined'} NotificationPermission
 *
 * @typedef {object} Notifications
 * @property {() => Promise<NotificationPermission>} getPermission
 * @property {() => Promise<NotificationPermission>} requestPermission
 * @property {() => Promise<void>} openSettings
 * @property {(message: PushMessage) => Promise<void>} display
 * @property {() => Promise<void>} cancelAll
 * @property {(listener: (message: PushMessage) => void) => () => void} subscribeToPresses Reports
 *   each press once, including one that launched the app or preceded the subscription. Returns
 *   the unsubscribe function.
 */

/**
 * @typedef {object} AudioProps
 * @property {import('react').Ref<{ seek: (seconds: number) => void }>} [ref]
 * @property {string} uri A remote URL, or a URI from `AudioCache`.
 * @property {boolean} paused
 * @property {number} [rate] Playback speed; 1 by default.
 * @property {(event: { duration: number }) => void} [onLoad] `duration` is in seconds.
 * @property {(event: { currentTime: number }) => void} [onProgress] About four times a second.
 * @property {() => void} [onEnd]
 * @property {() => void} [onInterruption] The app left the foreground, headphones were removed or
 *   another app took the audio; the caller must pause.
 * @property {(error: unknown) => void} [onError]
 */

/**
 * @typedef {object} AudioCache
 * @property {(key: string) => Promise<string | null>} getUri Null when `key` is not cached.
 * @property {(key: string, url: string) => Promise<string>} download Resolves to the local URI.
 * @property {(key: string) => Promise<void>} remove
 * @property {() => Promise<void>} clear Also discards downloads in progress.
 */

/**
 * @typedef {object} PickedDocument
 * @property {string} name
 * @property {number | null} size In bytes.
 * @property {string | null} type MIME type.
 * @property {unknown} formPart The value to append to a `FormData`.
 *
 * @typedef {object} DocumentPicker
 * @property {(options: { extensions: Array<'pdf' | 'txt' | 'docx' | 'csv' | 'xlsx'> }) =>
 *   Promise<PickedDocument | null>} pickDocument Resolves to null when the user cancels.
 */

/**
 * @typedef {object} FileExporter
 * @property {(file: { name: string, type: string, text: string }) => Promise<boolean>} saveFile
 *   Lets the user choose where to save `text` as UTF-8. Resolves to false when the user cancels.
 */

/**
 * A control that shows a time of day and lets the user change it.
 *
 * @typedef {object} TimePickerProps
 * @property {string} value `HH:mm`.
 * @property {(value: string) => void} onChange
 * @property {string} accessibilityLabel
 * @property {boolean} isDark
 */

/**
 * @typedef {object} Haptics
 * @property {() => void} triggerSelection
 * @property {(type: 'success' | 'warning' | 'error') => void} triggerNotification
 */

export const ServicesContext = createContext(null);

/** @returns {Services} */
export function useServices() {
  return useContext(ServicesContext);
}
