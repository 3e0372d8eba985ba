import { formatTimeOfDay } from '../../../utils/dates';

const DAY_LABELS = {
  mon: 'Mon',
  tue: 'Tue',
  wed: 'Wed',
  thu: 'Thu',
  fri: 'Fri',
  sat: 'Sat',
  sun: 'Sun',
};

function formatHours([start, end]) {
  if (start === '00:00' && end === '24:00') {
    return 'All day';
  }
  return [start, end].map((time) => formatTimeOfDay(time).replace(':00', '')).join(' – ');
}

/** Returns `{ days: 'Mon–Fri', hours: '9 AM – 5 PM' }` for each run of days with equal hours. */
export function groupWeeklyHours(weeklyHours) {
  const runs = [];
  let previousHours;
  for (const [dayKey, label] of Object.entries(DAY_LABELS)) {
    const hours = weeklyHours[dayKey] && formatHours(weeklyHours[dayKey]);
    if (hours && hours === previousHours) {
      runs.at(-1).lastDay = label;
    } else if (hours) {
      runs.push({ firstDay: label, hours });
    }
    previousHours = hours;
  }
  return runs.map(({ firstDay, lastDay, hours }) => ({
    days: lastDay ? `${firstDay}–${lastDay}` : firstDay,
    hours,
  }));
}

/** `Mon–Fri · 9 AM – 5 PM`, or `Mon–Thu, Fri · Hours vary`. */
export function summariseWeeklyHours(weeklyHours) {
  const groups = groupWeeklyHours(weeklyHours);
  if (groups.length === 0) {
    return 'No hours set';
  }
  const days = groups.map((group) => group.days).join(', ');
  const hasEqualHours = groups.every(({ hours }) => hours === groups[0].hours);
  return `${days} · ${hasEqualHours ? groups[0].hours : 'Hours vary'}`;
}
