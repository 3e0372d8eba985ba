import { Audio } from './Audio';
import { createAudioCache } from './audioCache';
import { clipboard } from './clipboard';
import { documentPicker, fileExporter } from './documents';
import { haptics } from './haptics';
import { keychain } from './keychain';
import { network } from './network';
import { createNotifications } from './notifications';
import { splashScreen } from './splashScreen';
import { storage } from './storage';
import { TimePicker } from './TimePicker';

/**
 * Returns the phone's services, apart from `serverUrl` and `appVersion`, which the native project
 * passes to the root component.
 *
 * @returns {Omit<import('../app/services').Services, 'serverUrl' | 'appVersion'>}
 */
export function createDeviceServices() {
  return {
    Audio,
    audioCache: createAudioCache(),
    clipboard,
    documentPicker,
    fileExporter,
    haptics,
    keychain,
    network,
    notifications: createNotifications({ storage }),
    openSocket: (url) => new WebSocket(url),
    splashScreen,
    storage,
    TimePicker,
  };
}
