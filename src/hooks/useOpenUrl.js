import { Linking } from 'react-native';
import { useSnackbar } from '../design-system';

/** Returns `(url) => void`, which hands `url` to another app and reports when none accepts it. */
export function useOpenUrl() {
  const showSnackbar = useSnackbar();
  return (url) =>
    Linking.openURL(url).catch(() =>
      showSnackbar('No app on this phone could open that.', { type: 'error' }),
    );
}
