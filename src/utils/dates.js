import { TZDate } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

// In this module `instant` is an ISO 8601 string, a Date or milliseconds since the epoch, and
// `timeZone` is an IANA name, normally the result of `useTimeZone()`.

const RELATIVE_DAY_NAMES = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** Returns a date on which date-fns functions calculate in `timeZone`. */
export function toZonedDate(instant, timeZone) {
  return new TZDate(new Date(instant).getTime(), timeZone);
}

/** Formats `instant` with a date-fns `pattern`. */
export function formatInZone(instant, timeZone, pattern) {
  return format(toZonedDate(instant, timeZone), pattern);
}

/** Returns the calendar day as `2027-03-12`, for grouping and for the API. */
export function getDayKey(instant, timeZone) {
  return formatInZone(instant, timeZone, 'yyyy-MM-dd');
}

/** Returns the start of the day `dayKey` in `timeZone`. */
export function parseDayKey(dayKey, timeZone) {
  const [year, month, day] = dayKey.split('-').map(Number);
  return new TZDate(year, month - 1, day, timeZone);
}

/** Returns the number of calendar days from today to `instant`; negative in the past. */
export function getDayOffset(instant, timeZone, now = Date.now()) {
  return differenceInCalendarDays(toZonedDate(instant, timeZone), toZonedDate(now, timeZone));
}

/** `2:41 PM` */
export function formatTime(instant, timeZone) {
  return formatInZone(instant, timeZone, 'h:mm a');
}

/** `Mar 12`, or `Mar 12, 2026` in another year. */
export function formatDate(instant, timeZone, now = Date.now()) {
  const isCurrentYear =
    toZonedDate(instant, timeZone).getFullYear() === toZonedDate(now, timeZone).getFullYear();
  return formatInZone(instant, timeZone, isCurrentYear ? 'MMM d' : 'MMM d, yyyy');
}

/** `Today`, `Yesterday`, `Tomorrow`, otherwise `Fri, Mar 12`. */
export function formatDay(instant, timeZone, now = Date.now()) {
  return (
    RELATIVE_DAY_NAMES[getDayOffset(instant, timeZone, now)] ??
    `${formatInZone(instant, timeZone, 'EEE')}, ${formatDate(instant, timeZone, now)}`
  );
}

/** `Today, 9:15 AM` or `Fri, Mar 12, 9:15 AM`. */
export function formatDayAndTime(instant, timeZone, now = Date.now()) {
  return `${formatDay(instant, timeZone, now)}, ${formatTime(instant, timeZone)}`;
}

/** The shortest form for a list row: `1:52 PM` today, then `Yesterday`, then `Mar 12`. */
export function formatTimeOrDate(instant, timeZone, now = Date.now()) {
  const dayOffset = getDayOffset(instant, timeZone, now);
  if (dayOffset === 0) {
    return formatTime(instant, timeZone);
  }
  return RELATIVE_DAY_NAMES[dayOffset] ?? formatDate(instant, timeZone, now);
}

/** Formats the `HH:mm` of a weekly schedule as `9:00 AM`. */
export function formatTimeOfDay(timeOfDay) {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return formatTime(Date.UTC(2000, 0, 1, hours, minutes), 'UTC');
}
