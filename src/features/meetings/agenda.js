import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { formatDate, formatDay, getDayKey, parseDayKey } from '../../utils/dates';
import { formatCount } from '../../utils/format';
import { formatCountdown, isUpcoming } from './presentation';

const DAY_KEY_PATTERN = 'yyyy-MM-dd';

// A day key has no zone, so it is parsed and formatted in the phone's own.

export const formatDayKey = (dayKey, pattern) => format(parseISO(dayKey), pattern);

export const shiftDayKey = (dayKey, dayCount) =>
  format(addDays(parseISO(dayKey), dayCount), DAY_KEY_PATTERN);

/** Returns the keys of the seven days, from Monday, of the week that contains `dayKey`. */
export function listWeekDayKeys(dayKey) {
  const monday = format(startOfWeek(parseISO(dayKey), { weekStartsOn: 1 }), DAY_KEY_PATTERN);
  return Array.from({ length: 7 }, (_, index) => shiftDayKey(monday, index));
}

/** Returns one of the `days` of a WeekStrip. `detail` ends its accessibility label. */
export function buildStripDay(dayKey, detail) {
  return {
    key: dayKey,
    weekday: formatDayKey(dayKey, 'EEE'),
    dayOfMonth: formatDayKey(dayKey, 'd'),
    accessibilityLabel: `${formatDayKey(dayKey, 'EEEE, MMMM d')}, ${detail}`,
  };
}

function groupByDay(meetings, field, timeZone) {
  const groups = new Map();
  for (const meeting of meetings) {
    const dayKey = getDayKey(meeting[field], timeZone);
    groups.set(dayKey, [...(groups.get(dayKey) ?? []), meeting]);
  }
  return groups;
}

function buildHeading(dayKey, meetings, { timeZone, now, isComplete }) {
  const day = parseDayKey(dayKey, timeZone);
  const heading = { type: 'heading', id: dayKey, title: formatDay(day, timeZone, now) };
  if (meetings.length === 0) {
    return { ...heading, detail: 'Nothing booked' };
  }
  if (!isComplete) {
    return heading;
  }
  if (dayKey === getDayKey(now, timeZone)) {
    const remainingCount = meetings.filter((meeting) => isUpcoming(meeting, now)).length;
    return { ...heading, detail: remainingCount ? `${remainingCount} still to come` : 'All done' };
  }
  const meetingCount = meetings.filter((meeting) => meeting.status !== 'cancelled').length;
  return { ...heading, detail: meetingCount ? formatCount(meetingCount, 'meeting') : undefined };
}

/**
 * Returns the list items of an agenda: a heading per day, its meetings, and today's time line.
 *
 * @param {object[]} meetings Ordered by start time.
 * @param {object} options
 * @param {string} [options.firstDayKey] Gets a heading even without meetings. Earlier days,
 *   which a result cached yesterday still has, are left out.
 * @param {boolean} [options.hasNextPage] The last day may have more meetings than are loaded.
 */
export function buildAgendaItems(meetings, { firstDayKey, hasNextPage, timeZone, now }) {
  const days = [...groupByDay(meetings, 'startsAt', timeZone)].filter(
    ([dayKey]) => !firstDayKey || dayKey >= firstDayKey,
  );
  if (firstDayKey && days.length > 0 && days[0][0] > firstDayKey) {
    days.unshift([firstDayKey, []]);
  }
  const todayKey = getDayKey(now, timeZone);

  return days.flatMap(([dayKey, dayMeetings], dayIndex) => {
    const isComplete = !hasNextPage || dayIndex < days.length - 1;
    const items = dayMeetings.map((meeting) => ({
      type: 'meeting',
      id: meeting.id,
      meeting,
      countdown: formatCountdown(meeting, now),
    }));
    const startedCount = dayMeetings.filter(({ startsAt }) => Date.parse(startsAt) <= now).length;
    if (dayKey === todayKey && items.length > 0 && (isComplete || startedCount < items.length)) {
      items.splice(startedCount, 0, { type: 'now', id: 'now', now });
    }
    return [buildHeading(dayKey, dayMeetings, { timeZone, now, isComplete }), ...items];
  });
}

/** Returns the list items of `meetings`, newest booking first, under their day of booking. */
export function buildBookingItems(meetings, { timeZone, now }) {
  return [...groupByDay(meetings, 'createdAt', timeZone)].flatMap(([dayKey, dayMeetings]) => {
    const isToday = dayKey === getDayKey(now, timeZone);
    const day = isToday ? 'today' : formatDate(dayMeetings[0].createdAt, timeZone, now);
    return [
      { type: 'heading', id: dayKey, title: `Booked ${day}` },
      ...dayMeetings.map((meeting) => ({
        type: 'meeting',
        id: meeting.id,
        meeting,
        hasDate: true,
      })),
    ];
  });
}
