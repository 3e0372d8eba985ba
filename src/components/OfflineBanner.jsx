import { useTimeZone } from '../app/sessionHooks';
import { ConnectivityBanner } from '../design-system';
import { useIsOffline } from '../hooks/useIsOffline';
import { formatDate, formatTime, getDayOffset } from '../utils/dates';

function describeSavedData(savedAt, timeZone) {
  if (!savedAt) {
    return 'Check your connection';
  }
  return getDayOffset(savedAt, timeZone) === 0
    ? `Showing what was saved at ${formatTime(savedAt, timeZone)}`
    : `Showing what was saved on ${formatDate(savedAt, timeZone)}`;
}

/** Renders only while offline. `savedAt` is when the data on screen was fetched. */
export function OfflineBanner({ savedAt }) {
  const isOffline = useIsOffline();
  const timeZone = useTimeZone();

  return isOffline ? <ConnectivityBanner message={describeSavedData(savedAt, timeZone)} /> : null;
}
