import { useSelector } from 'react-redux';
import { selectIsOffline } from '../app/connectivitySlice';

/** The reason to show beside a control that is disabled while offline. */
export const OFFLINE_REASON = 'Reconnect to make changes.';

/** True while the phone has no network or the server is unreachable. */
export function useIsOffline() {
  return useSelector(selectIsOffline);
}
