import { trigger } from 'react-native-haptic-feedback';

const NOTIFICATION_FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
};

/** @type {import('../app/services').Haptics} */
export const haptics = {
  triggerSelection: () => trigger('selection'),
  triggerNotification: (type) => trigger(NOTIFICATION_FEEDBACK_TYPES[type]),
};
