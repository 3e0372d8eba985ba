import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import {
  createPage,
  getRequestBodies,
  mockServer,
  renderScreen,
  replyNever,
} from '../../../../test';
import {
  createFreeSlots,
  createMeetingDetail,
  toInstant,
} from '../../../../test/builders/meetings.mjs';
import { createTeam } from '../../../../test/builders/team.mjs';
import { BookMeetingSheet } from './BookMeetingSheet';

const LEAD = { ...createMeetingDetail().lead, ownerId: 'member-2' };
const BOOK_LABEL = 'Book Fri, Jan 15 at 9:30 AM';

function SheetScreen({ route }) {
  const [isOpen, setIsOpen] = useState(true);
  const lead = { ...LEAD, ...route.params };
  return <BookMeetingSheet isOpen={isOpen} lead={lead} onClose={() => setIsOpen(false)} />;
}

const mockSlots = (timesByDay) =>
  mockServer.onGet('/meetings/slots').reply(200, createFreeSlots(timesByDay));
const press = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

async function chooseFirstSlot(title = 'Daniel’s free times') {
  await screen.findByText(`${title} on Jan 15 · Morning`);
  await press('radio', '9:30 AM');
}

beforeEach(() => {
  mockServer.onGet('/team').reply(200, createPage(createTeam()));
  mockServer.onPost('/meetings').reply(201, createMeetingDetail());
  mockSlots({ 15: ['09:30', '13:00'], 18: [], 19: ['11:00'] });
});

test.each([
  ['the lead’s owner', {}, 'Daniel’s free times', 'member-2'],
  ['anyone for a lead without an owner', { params: { ownerId: null } }, 'Free times', undefined],
  ['the signed-in representative', { role: 'rep' }, 'Maya’s free times', 'member-1'],
])('books %s', async (_description, options, title, repId) => {
  renderScreen(SheetScreen, options);
  await chooseFirstSlot(title);

  await press('button', BOOK_LABEL);

  await screen.findByText('Meeting booked with Daniel Reyes');
  expect(getRequestBodies('post', '/meetings')).toEqual([
    { leadId: 'lead-1', repId, startsAt: toInstant(15, '09:30') },
  ]);
});

test('forgets the chosen time when the representative changes', async () => {
  renderScreen(SheetScreen);
  await chooseFirstSlot();
  await press('button', 'With, Daniel Reyes');

  await press('radio', /^Priya Nair/);

  expect(await screen.findByRole('button', { name: 'Choose a time' })).toBeDisabled();
});

test('preselects the next free slot after a conflict', async () => {
  mockServer.onPost('/meetings').reply(409, {
    error: 'slot_taken',
    message: 'That time was just taken.',
    nextFreeSlot: toInstant(19, '11:00'),
  });
  renderScreen(SheetScreen);
  await chooseFirstSlot();

  await press('button', BOOK_LABEL);

  expect(await screen.findByText('That time was just taken.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '11:00 AM' })).toBeChecked();
});

test('says so when someone else books the chosen slot first', async () => {
  const { emitLiveEvent } = renderScreen(SheetScreen);
  await chooseFirstSlot();
  mockSlots({ 15: ['13:00'] });

  emitLiveEvent({ type: 'meeting.changed', meetingId: 'meeting-2' });

  expect(await screen.findByText('That time was just taken.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: '1:00 PM' })).toBeChecked();
});

test('keeps the chosen slot after a timeout', async () => {
  mockServer.onPost('/meetings').timeout();
  renderScreen(SheetScreen);
  await chooseFirstSlot();

  await press('button', BOOK_LABEL);

  await screen.findByText(/took too long/);
  expect(screen.getByRole('button', { name: BOOK_LABEL })).toBeEnabled();
});

test('links a full day to the next free one', async () => {
  renderScreen(SheetScreen);
  await chooseFirstSlot();
  await press('button', 'Monday, January 18, 0 free times');

  fireEvent.press(screen.getByText('Go to Tue, Jan 19'));

  expect(screen.getByRole('radio', { name: '11:00 AM' })).toBeOnTheScreen();
});

test('says that a client without an email gets a text message', async () => {
  renderScreen(SheetScreen, { params: { email: '' } });

  expect(await screen.findByText('Elena gets a confirmation by text message.')).toBeOnTheScreen();
});

test('explains that there is no free time', async () => {
  mockSlots({ 15: [] });

  renderScreen(SheetScreen);

  expect(await screen.findByText('No free times in the next 6 weeks')).toBeOnTheScreen();
});

test('shows placeholders while loading', () => {
  mockServer.onGet('/meetings/slots').reply(replyNever);

  renderScreen(SheetScreen);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('offers a retry when the free times do not load', async () => {
  mockServer.onGet('/meetings/slots').reply(500);

  renderScreen(SheetScreen, { role: 'rep' });

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
});

test('cannot book while offline', async () => {
  const { setOffline } = renderScreen(SheetScreen);
  await chooseFirstSlot();

  setOffline(true);

  expect(screen.getByRole('button', { name: BOOK_LABEL })).toBeDisabled();
});
