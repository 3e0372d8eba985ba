import { fireEvent, screen } from '@testing-library/react-native';
import { getRequestBodies, mockServer, renderScreen } from '../../../../test';
import { createMember } from '../../../../test/builders/team.mjs';
import { InviteMemberScreen } from './InviteMemberScreen';

function sendInvitation(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send invitation' }));
}

test('sends the address with the chosen role', async () => {
  mockServer.onPost('/team').reply(201, createMember());
  renderScreen(InviteMemberScreen);
  fireEvent.press(screen.getByRole('radio', { name: /^Manager/ }));

  sendInvitation(' tom@example.com ');

  await screen.findByText('Invitation sent');
  expect(getRequestBodies('post', '/team')).toEqual([
    { email: 'tom@example.com', role: 'manager' },
  ]);
});

test('refuses an incomplete address before sending', async () => {
  renderScreen(InviteMemberScreen);

  sendInvitation('tom@example');

  expect(await screen.findByText(/^Enter an email address/)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/team')).toEqual([]);
});

test('shows a refusal and keeps the address', async () => {
  const message = 'Tom is already on the team.';
  mockServer.onPost('/team').reply(409, { error: 'already_member', message });
  renderScreen(InviteMemberScreen);

  sendInvitation('tom@example.com');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('tom@example.com');
});
