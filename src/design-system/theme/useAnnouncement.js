import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes. An empty value is ignored,
 * and so is a message on a screen that another one covers.
 */
export function useAnnouncement(message) {
  const navigation = useContext(NavigationContext);

  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
