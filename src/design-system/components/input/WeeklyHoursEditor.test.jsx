import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { WeeklyHoursEditor } from './WeeklyHoursEditor';

function renderEditor(value) {
  const onChange = jest.fn();
  renderComponent(<WeeklyHoursEditor value={value} onChange={onChange} />);
  return onChange;
}

test('closing a day removes its key', () => {
  const onChange = renderEditor({ mon: ['09:00', '17:00'] });
  fireEvent.press(screen.getByRole('switch', { name: 'Monday' }));
  expect(onChange.mock.lastCall[0]).toStrictEqual({});
});

test('opening a day copies the hours of an open day', () => {
  const onChange = renderEditor({ mon: ['08:00', '12:00'] });
  fireEvent.press(screen.getByRole('switch', { name: 'Saturday' }));
  expect(onChange).toHaveBeenCalledWith({ mon: ['08:00', '12:00'], sat: ['08:00', '12:00'] });
});

test('opening the first day uses nine to five', () => {
  const onChange = renderEditor({});
  fireEvent.press(screen.getByRole('switch', { name: 'Friday' }));
  expect(onChange).toHaveBeenCalledWith({ fri: ['09:00', '17:00'] });
});

test('midnight as the end time is reported as 24:00', () => {
  const onChange = renderEditor({ mon: ['09:00', '17:00'] });
  fireEvent.changeText(screen.getByLabelText('Monday end time'), '00:00');
  expect(onChange).toHaveBeenCalledWith({ mon: ['09:00', '24:00'] });
});

test('an end time of 24:00 is displayed as midnight', () => {
  renderEditor({ mon: ['09:00', '24:00'] });
  expect(screen.getByLabelText('Monday end time')).toHaveDisplayValue('00:00');
});
