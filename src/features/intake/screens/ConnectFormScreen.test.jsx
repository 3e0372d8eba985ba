import { fireEvent, screen } from '@testing-library/react-native';
import { createPage, mockServer, renderScreen, replyNever } from '../../../../test';
import { createConnection, createDelivery } from '../../../../test/builders/intake.mjs';
import { ConnectFormScreen } from './ConnectFormScreen';

const DELIVERIES_PATH = /^\/form-connection\/deliveries/;
const ORGANISATION = { intakeUrl: 'https://api.example/intake/1', intakeSecret: 's3cret' };

async function renderConnectForm(deliveries = []) {
  mockServer.onGet('/form-connection').reply(200, createConnection());
  mockServer.onGet(DELIVERIES_PATH).reply(() => [200, createPage([...deliveries])]);
  const view = renderScreen(ConnectFormScreen, { organisation: ORGANISATION });
  await screen.findByText(deliveries[0]?.lead?.name ?? /Nothing has arrived|Refused/);
  return view;
}

test('copies the webhook address with its secret', async () => {
  const { services } = await renderConnectForm();

  fireEvent.press(screen.getByRole('button', { name: 'Copy Webhook address' }));

  await screen.findByText('Webhook address copied');
  expect(services.clipboard.copyText).toHaveBeenCalledWith(
    'https://api.example/intake/1?secret=s3cret',
  );
});

test('hides the secret until it is revealed', async () => {
  await renderConnectForm();

  expect(screen.queryByText(/s3cret/)).toBeNull();
});

test('gives the reason for a refused delivery', async () => {
  const message = 'There is no phone number.';
  await renderConnectForm([createDelivery({ result: 'refused', lead: null, message })]);

  expect(screen.getByLabelText(/Refused, There is no phone number/)).toBeOnTheScreen();
});

test('says when a delivery came without consent', async () => {
  await renderConnectForm([createDelivery({ hasConsent: false })]);

  expect(screen.getByText('Sent without consent to call')).toBeOnTheScreen();
});

test('lists a test lead after sending it', async () => {
  const deliveries = [];
  await renderConnectForm(deliveries);
  deliveries.push(createDelivery({ isTest: true }));
  mockServer.onPost('/form-connection/test-lead').reply(201, deliveries[0]);

  fireEvent.press(screen.getByRole('button', { name: 'Send a test lead' }));

  expect(await screen.findByText('Hana Sato')).toBeOnTheScreen();
});

test('disables the test lead while offline', async () => {
  const { setOffline } = await renderConnectForm();

  setOffline(true);

  expect(screen.getByRole('button', { name: 'Send a test lead' })).toBeDisabled();
});

test('keeps the addresses when deliveries fail to load', async () => {
  mockServer.onGet('/form-connection').reply(200, createConnection());
  mockServer.onGet(DELIVERIES_PATH).reply(500);

  renderScreen(ConnectFormScreen);

  expect(await screen.findByText('Deliveries didn’t load')).toBeOnTheScreen();
  expect(screen.getByText(createConnection().hostedFormUrl)).toBeOnTheScreen();
});

test('shows placeholders while loading', async () => {
  mockServer.onGet().reply(replyNever);

  renderScreen(ConnectFormScreen);

  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});
