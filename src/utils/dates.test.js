import { formatDay, formatTime, formatTimeOfDay, formatTimeOrDate, parseDayKey } from './dates';

const NEW_YORK = 'America/New_York';
// 22:00 on Friday 12 March in New York.
const NOW = Date.parse('2027-03-13T03:00:00Z');

test.each(['2027-03-12T14:00:00Z', '2027-03-15T13:00:00Z'])(
  '%s is 9:00 AM in New York, across the change to daylight time',
  (instant) => {
    expect(formatTime(instant, NEW_YORK)).toBe('9:00 AM');
  },
);

test.each([
  ['2027-03-12T14:00:00Z', 'Today'],
  ['2027-03-12T04:59:00Z', 'Yesterday'],
  ['2027-03-13T05:00:00Z', 'Tomorrow'],
  ['2027-03-15T13:00:00Z', 'Mon, Mar 15'],
  ['2026-12-31T15:00:00Z', 'Thu, Dec 31, 2026'],
])('formatDay names %s as %s in the organisation’s zone', (instant, expected) => {
  expect(formatDay(instant, NEW_YORK, NOW)).toBe(expected);
});

test.each([
  ['2027-03-12T18:52:00Z', '1:52 PM'],
  ['2027-03-11T18:52:00Z', 'Yesterday'],
  ['2027-03-02T18:52:00Z', 'Mar 2'],
])('formatTimeOrDate shortens %s to %s', (instant, expected) => {
  expect(formatTimeOrDate(instant, NEW_YORK, NOW)).toBe(expected);
});

test('parseDayKey returns midnight in the zone', () => {
  expect(parseDayKey('2027-03-15', NEW_YORK).getTime()).toBe(Date.parse('2027-03-15T04:00:00Z'));
});

test('formatTimeOfDay reads 24:00 as midnight', () => {
  expect(formatTimeOfDay('24:00')).toBe('12:00 AM');
});
