import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { renderComponent } from '../../../../test/renderComponent';
import { Button } from '../actions/Button';
import {
  ControlledInput,
  ControlledSelect,
  ControlledSwitch,
  ControlledWeeklyHours,
} from './controlledFields';

const DEFAULT_VALUES = { name: '', role: 'rep', isAway: false, hours: { mon: ['17:00', '09:00'] } };
const ROLE_OPTIONS = [
  { value: 'rep', label: 'Representative' },
  { value: 'manager', label: 'Manager' },
];

function ExampleForm({ onSubmit, errors }) {
  const { control, handleSubmit } = useForm({ defaultValues: DEFAULT_VALUES, errors });
  return (
    <>
      <ControlledInput control={control} name="name" label="Name" />
      <ControlledSelect control={control} name="role" label="Role" options={ROLE_OPTIONS} />
      <ControlledSwitch control={control} name="isAway" title="Away" />
      <ControlledWeeklyHours control={control} name="hours" />
      <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

test('edits reach the submitted values', async () => {
  const onSubmit = jest.fn();
  renderComponent(<ExampleForm onSubmit={onSubmit} />);

  fireEvent.changeText(screen.getByLabelText('Name'), 'Hana');
  fireEvent.press(screen.getByRole('button', { name: 'Role, Representative' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Manager' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Away' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Monday' }));
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({
      name: 'Hana',
      role: 'manager',
      isAway: true,
      hours: {},
    }),
  );
});

test.each([
  ['a text field', { name: { message: 'Check this.' } }],
  ['a switch', { isAway: { message: 'Check this.' } }],
  ['one day', { hours: { mon: { message: 'Check this.' } } }],
  ['the whole week', { hours: { message: 'Check this.' } }],
])('shows the error of %s', async (_name, errors) => {
  renderComponent(<ExampleForm errors={errors} />);
  expect(await screen.findByRole('alert', { name: /Check this/ })).toBeOnTheScreen();
});
