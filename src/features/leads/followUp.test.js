import { createLeadDetail, createTimelineEntry } from '../../../test/builders/leads.mjs';
import { describeFollowUp } from './followUp';

const NOW = Date.parse('2027-01-12T18:00:00Z');
const TOMORROW_MORNING = '2027-01-13T17:15:00Z';

const describeLead = (overrides) =>
  describeFollowUp(createLeadDetail(overrides), 'America/Los_Angeles', NOW);
const createBlocker = (code) => ({ code, message: 'The server’s reason.' });

test('a planned call is stated in the organisation’s zone', () => {
  expect(describeLead({ nextCallAt: TOMORROW_MORNING }).title).toBe('Next call tomorrow, 9:15 AM');
});

test('an overdue call is not stated as a past time', () => {
  expect(describeLead({ nextCallAt: '2027-01-12T17:59:00Z' }).title).toBe(
    'Next call any moment now',
  );
});

test('a call outside the calling window keeps its time and gives the reason', () => {
  const followUpBlocker = createBlocker('outside_calling_window');

  expect(describeLead({ nextCallAt: TOMORROW_MORNING, followUpBlocker })).toMatchObject({
    title: 'Next call tomorrow, 9:15 AM',
    subtitle: 'The server’s reason.',
  });
});

test('a booked lead shows its meeting', () => {
  const meeting = { startsAt: TOMORROW_MORNING, status: 'confirmed', rep: { name: 'Priya Nair' } };
  const timeline = [createTimelineEntry({ id: 'meeting-1', kind: 'meeting', meeting })];

  expect(describeLead({ followUpBlocker: createBlocker('stage_closed'), timeline })).toMatchObject({
    title: 'Tomorrow, 9:15 AM',
    meetingId: 'meeting-1',
  });
});

test.each([
  ['no_consent', {}, 'Record consent'],
  ['stage_closed', { stage: 'qualified' }, 'Book a meeting'],
  ['no_consent', { stage: 'qualified' }, 'Book a meeting'],
  ['stage_closed', { stage: 'lost' }, 'Reopen this lead'],
  ['paused', { pauseReason: 'number_rejected' }, 'Correct the number'],
  ['no_common_hours', {}, 'Change business hours'],
])('the blocker %s with %j offers "%s"', (code, overrides, expectedAction) => {
  expect(describeLead({ followUpBlocker: createBlocker(code), ...overrides }).action).toBe(
    expectedAction,
  );
});
