import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { pressButton, renderScreen } from '../../test';
import { ControlledInput } from '../design-system';
import { ROUTES } from '../navigation/routes';
import { FormScreen } from './FormScreen';

function renderEditedForm({ onSubmit = jest.fn(), ...options } = {}) {
  function EditScreen() {
    const form = useForm({ defaultValues: { name: '' } });
    return (
      <FormScreen title="Edit" form={form} onSubmit={onSubmit}>
        <ControlledInput control={form.control} name="name" label="Name" />
      </FormScreen>
    );
  }
  const view = renderScreen(EditScreen, options);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Hana');
  return view;
}

test('a successful save goes back without a prompt', async () => {
  const onSubmit = jest.fn().mockResolvedValue({});
  const { getCurrentRoute } = renderEditedForm({ onSubmit });

  await pressButton('Save');

  await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.TABS));
  expect(onSubmit).toHaveBeenCalledWith({ name: 'Hana' });
});

test('a refused field shows its message and keeps the input', async () => {
  renderEditedForm({ onSubmit: jest.fn().mockRejectedValue({ fields: { name: 'Too short.' } }) });

  await pressButton('Save');

  expect(await screen.findByText('Too short.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hana');
});

test('a refusal of a field that the form lacks is still shown', async () => {
  renderEditedForm({ onSubmit: jest.fn().mockRejectedValue({ fields: { owner: 'No owner.' } }) });

  await pressButton('Save');

  expect(await screen.findByText('No owner.')).toBeOnTheScreen();
});

test('saving is disabled offline, with the reason', () => {
  renderEditedForm({ isOffline: true });

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  expect(screen.getByText('Reconnect to make changes.')).toBeOnTheScreen();
});

test('"Keep editing" stays on a form with unsaved changes', async () => {
  renderEditedForm();
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hana');
});

test('"Discard" leaves a form with unsaved changes', async () => {
  const { getCurrentRoute } = renderEditedForm();
  await pressButton('Back');

  await pressButton('Discard');

  await waitFor(() => expect(getCurrentRoute().name).toBe(ROUTES.TABS));
});
