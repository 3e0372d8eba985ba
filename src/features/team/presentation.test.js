import { createMember } from '../../../test/builders/team.mjs';
import { summariseWeeklyHours } from './components/weeklyHours';
import { getAvailabilityBadge } from './presentation';

const OFFICE_HOURS = ['09:00', '17:00'];

test.each([
  ['2027-01-14T17:00:00Z', {}, 'Working'],
  ['2027-01-15T01:00:00Z', {}, 'Off hours'],
  ['2027-01-16T18:00:00Z', {}, 'Off hours'],
  ['2027-01-14T17:00:00Z', { away: true }, 'Away'],
  ['2027-01-14T17:00:00Z', { status: 'invited' }, 'Invited'],
])('at %s a member with %j is %s', (now, overrides, expectedLabel) => {
  const badge = getAvailabilityBadge(createMember(overrides), 'America/Los_Angeles', now);

  expect(badge.label).toBe(expectedLabel);
});

test.each([
  [createMember().availability, 'Mon–Fri · 9 AM – 5 PM'],
  [{ mon: OFFICE_HOURS, wed: OFFICE_HOURS }, 'Mon, Wed · 9 AM – 5 PM'],
  [{ mon: OFFICE_HOURS, tue: ['08:30', '12:00'] }, 'Mon, Tue · Hours vary'],
  [{ sun: ['00:00', '24:00'] }, 'Sun · All day'],
  [{}, 'No hours set'],
])('summarises %j as "%s"', (weeklyHours, expectedText) => {
  expect(summariseWeeklyHours(weeklyHours)).toBe(expectedText);
});
