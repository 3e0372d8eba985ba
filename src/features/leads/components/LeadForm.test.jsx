import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getRequestBodies, mockServer, pressButton, renderScreen } from '../../../../test';
import { createLeadDetail } from '../../../../test/builders/leads.mjs';
import { ROUTES } from '../../../navigation/routes';
import { AddLeadScreen } from '../screens/AddLeadScreen';
import { EditLeadScreen } from '../screens/EditLeadScreen';

const LEAD_ROUTE = { name: ROUTES.LEAD_DETAIL, params: { leadId: 'lead-1' } };

async function submitPhone(phone) {
  fireEvent.changeText(screen.getByLabelText('Phone'), phone);
  await pressButton('Save');
}

test('a saved lead opens, without consent unless it was switched on', async () => {
  mockServer.onPost('/leads').reply(201, createLeadDetail());
  const { getCurrentRoute } = renderScreen(AddLeadScreen);

  await submitPhone('415 555 0137');

  await waitFor(() => expect(getCurrentRoute()).toEqual(LEAD_ROUTE));
  expect(getRequestBodies('post', '/leads')[0].hasConsent).toBe(false);
});

test('an incomplete number is refused before it is sent', async () => {
  renderScreen(AddLeadScreen);

  await submitPhone('555');

  expect(await screen.findByText(/Enter a full phone number/)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/leads')).toEqual([]);
});

test('a duplicate links to the existing lead', async () => {
  const refusal = { error: 'duplicate_lead', message: 'Marcus has this number.', leadId: 'lead-1' };
  mockServer.onPost('/leads').reply(409, refusal);
  const { getCurrentRoute } = renderScreen(AddLeadScreen);
  await submitPhone('415 555 0137');
  await screen.findByText(refusal.message);

  await pressButton('Open that lead');

  expect(getCurrentRoute()).toEqual(LEAD_ROUTE);
});

test('saving is disabled offline', async () => {
  renderScreen(AddLeadScreen, { isOffline: true });

  expect(await screen.findByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an edit sends only the changed fields', async () => {
  mockServer.onGet('/leads/lead-1').reply(200, createLeadDetail());
  mockServer.onPatch('/leads/lead-1').reply(200, createLeadDetail());
  renderScreen(EditLeadScreen, { params: { leadId: 'lead-1' } });

  fireEvent.changeText(await screen.findByLabelText('Name'), 'Marcus A. Bell');
  await pressButton('Save');

  await screen.findByText('Lead saved');
  expect(getRequestBodies('patch', '/leads/lead-1')).toEqual([{ name: 'Marcus A. Bell' }]);
});

test('editing a deleted lead says so', async () => {
  mockServer.onGet('/leads/lead-1').reply(404, { error: 'not_found', message: 'Not found.' });

  renderScreen(EditLeadScreen, { params: { leadId: 'lead-1' } });

  expect(await screen.findByText('This lead is no longer here')).toBeOnTheScreen();
});
