import { formatInZone, formatTime, toZonedDate } from '../../utils/dates';

const DAY_PERIODS = [
  { title: 'Night', endHour: 6 },
  { title: 'Morning', endHour: 12 },
  { title: 'Afternoon', endHour: 17 },
  { title: 'Evening', endHour: 24 },
];

/** Returns `{ title, slots }` for each period of the day that has any of the `startTimes`. */
export function groupSlotsByPeriod(startTimes, timeZone) {
  const findPeriod = (startsAt) =>
    DAY_PERIODS.find(({ endHour }) => toZonedDate(startsAt, timeZone).getHours() < endHour);

  return DAY_PERIODS.map((period) => ({
    title: period.title,
    slots: startTimes
      .filter((startsAt) => findPeriod(startsAt) === period)
      .map((startsAt) => ({
        key: startsAt,
        label: formatInZone(startsAt, timeZone, 'h:mm'),
        accessibilityLabel: formatTime(startsAt, timeZone),
      })),
  })).filter(({ slots }) => slots.length > 0);
}

/**
 * Returns the `slot` to select for the user's `chosenSlot`: itself while it is free, otherwise the
 * next free one, with `isTaken` set.
 *
 * @param {{date: string, slots: string[]}[]} days
 */
export function resolveSlot(days, chosenSlot) {
  if (!chosenSlot) {
    return { slot: undefined, isTaken: false };
  }
  const slot = days.flatMap((day) => day.slots).find((startsAt) => startsAt >= chosenSlot);
  return { slot, isTaken: slot !== chosenSlot };
}

/** Returns the first day from `dayKey` with a free slot, else the first with one, if any. */
export function findFreeDay(days, dayKey = '') {
  const freeDays = days.filter((day) => day.slots.length > 0);
  return freeDays.find((day) => day.date >= dayKey) ?? freeDays[0];
}
