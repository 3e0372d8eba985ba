import { toZonedDate } from '../../utils/dates';

const CHECKLIST_FLAGS = ['hasActiveAgent', 'hasPhoneNumber', 'hasFormLead'];

export function getGreeting(now, timeZone) {
  const hour = toZonedDate(now, timeZone).getHours();
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** `45 s`, `1 min 12 s`, `25 min`, `3 h 5 min` or `2 d 4 h`. */
export function formatDelay(totalSeconds) {
  const parts = [
    [Math.floor(totalSeconds / 86_400), 'd'],
    [Math.floor(totalSeconds / 3600) % 24, 'h'],
    [Math.floor(totalSeconds / 60) % 60, 'min'],
    [totalSeconds % 60, 's'],
  ];
  const firstIndex = parts.findIndex(([amount]) => amount > 0);
  if (firstIndex === -1) {
    return '0 s';
  }
  return parts
    .slice(firstIndex, firstIndex + 2)
    .filter(([amount]) => amount > 0)
    .map((part) => part.join(' '))
    .join(' ');
}

/** `checklist` is null except for administrators. */
export function isSetupPending(checklist) {
  return Boolean(checklist) && !CHECKLIST_FLAGS.every((flag) => checklist[flag]);
}
