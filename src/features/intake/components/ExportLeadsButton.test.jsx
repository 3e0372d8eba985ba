import { fireEvent, screen } from '@testing-library/react-native';
import { mockServer, renderScreen } from '../../../../test';
import { ExportLeadsButton } from './ExportLeadsButton';

const ExportScreen = () => <ExportLeadsButton filters={{ stage: 'won' }} />;

async function exportLeads() {
  const { services } = renderScreen(ExportScreen);
  services.fileExporter.saveFile.mockResolvedValue(true);
  fireEvent.press(screen.getByRole('button', { name: 'Export leads' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Export' }));
  return services.fileExporter.saveFile;
}

test.each(['Name\r\n', '\uFEFFName\r\n'])(
  'saves the filtered leads with one byte-order mark (%j)',
  async (text) => {
    mockServer.onGet('/leads/export', { params: { stage: 'won' } }).reply(200, text);

    const saveFile = await exportLeads();

    await screen.findByText('Leads exported');
    expect(saveFile).toHaveBeenCalledWith(expect.objectContaining({ text: '\uFEFFName\r\n' }));
  },
);

test('shows a refusal and saves nothing', async () => {
  mockServer.onGet('/leads/export').reply(409, { error: 'too_many_rows', message: 'Too many.' });

  const saveFile = await exportLeads();

  expect(await screen.findByText('Too many.')).toBeOnTheScreen();
  expect(saveFile).not.toHaveBeenCalled();
});

test('is hidden from representatives', () => {
  renderScreen(ExportScreen, { role: 'rep' });

  expect(screen.queryByRole('button', { name: 'Export leads' })).toBeNull();
});
