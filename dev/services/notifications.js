const PERMISSION_KEY = 'notifications:permission';
const DISPLAY_DURATION_MS = 15_000;

const pressListeners = new Set();

const getPermission = async () => localStorage.getItem(PERMISSION_KEY) ?? 'granted';

function removeBanners() {
  document.querySelectorAll('.notification').forEach((banner) => banner.remove());
}

function showBanner(message) {
  const title = document.createElement('strong');
  title.textContent = message.title;

  const banner = document.createElement('button');
  banner.className = 'notification';
  banner.ariaLabel = `Notification: ${message.title}`;
  banner.append(title, message.body);
  banner.onclick = () => {
    banner.remove();
    pressListeners.forEach((listener) => listener(message));
  };

  document.body.append(banner);
  setTimeout(() => banner.remove(), DISPLAY_DURATION_MS);
}

/**
 * Draws each notification as a banner over the app.
 *
 * @type {import('../../src/app/services').Notifications}
 */
export const notifications = {
  getPermission,
  requestPermission: getPermission,
  openSettings: async () => localStorage.removeItem(PERMISSION_KEY),
  cancelAll: async () => removeBanners(),

  async display(message) {
    if ((await getPermission()) === 'granted') {
      removeBanners();
      showBanner(message);
    }
  },

  subscribeToPresses(listener) {
    pressListeners.add(listener);
    return () => pressListeners.delete(listener);
  },
};
