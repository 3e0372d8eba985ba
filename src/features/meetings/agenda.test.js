import { createMeeting, MEETINGS_NOW, toInstant } from '../../../test/builders/meetings.mjs';
import { buildAgendaItems, listWeekDayKeys } from './agenda';
import { formatCountdown } from './presentation';

const createMeetingAt = (dayOfMonth, time, overrides) =>
  createMeeting({ id: time, startsAt: toInstant(dayOfMonth, time), ...overrides });

const buildItems = (meetings, options) =>
  buildAgendaItems(meetings, { timeZone: 'America/Los_Angeles', now: MEETINGS_NOW, ...options });

test('puts the time line after the meetings that have started', () => {
  const items = buildItems([createMeetingAt(14, '14:30'), createMeetingAt(14, '15:00')]);

  expect(items.map((item) => item.id)).toEqual(['2027-01-14', '14:30', 'now', '15:00']);
});

test('groups a late meeting under its day in the organisation’s zone', () => {
  expect(buildItems([createMeetingAt(15, '23:30')])[0].title).toBe('Tomorrow');
});

test('counts only confirmed meetings as still to come', () => {
  const [heading] = buildItems([
    createMeetingAt(14, '10:00', { status: 'completed' }),
    createMeetingAt(14, '15:00', { status: 'cancelled' }),
    createMeetingAt(14, '16:00'),
  ]);

  expect(heading.detail).toBe('1 still to come');
});

test('states no count for a day that continues on the next page', () => {
  expect(
    buildItems([createMeetingAt(15, '10:00')], { hasNextPage: true })[0].detail,
  ).toBeUndefined();
});

test('says that the selected day has nothing booked', () => {
  const [heading] = buildItems([createMeetingAt(15, '10:00')], { firstDayKey: '2027-01-14' });

  expect(heading).toMatchObject({ title: 'Today', detail: 'Nothing booked' });
});

test('lists the week of a Sunday clock change from its Monday', () => {
  const dayKeys = listWeekDayKeys('2027-03-14');

  expect([dayKeys[0], dayKeys[6]]).toEqual(['2027-03-08', '2027-03-14']);
});

test.each([
  ['14:00', undefined],
  ['14:30', 'Now'],
  ['15:30', 'In 49 min'],
  ['16:00', undefined],
])('the countdown of a meeting at %s is %s at 14:41', (time, expectedText) => {
  expect(formatCountdown(createMeetingAt(14, time), MEETINGS_NOW)).toBe(expectedText);
});
