import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { CodeInput } from './CodeInput';
import { FilterChip } from './FilterChip';
import { SearchInput } from './SearchInput';
import { SegmentedControl } from './SegmentedControl';
import { SlotGrid } from './SlotGrid';
import { Stepper } from './Stepper';
import { SwitchItem } from './SwitchItem';
import { WeekStrip } from './WeekStrip';

describe('CodeInput', () => {
  function enterCode(text, { value = '' } = {}) {
    const onComplete = jest.fn();
    renderComponent(<CodeInput value={value} onChangeText={jest.fn()} onComplete={onComplete} />);
    fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
    return onComplete;
  }

  test.each(['123456', '123 456', 'Your code is 123456.'])(
    'completes with the digits of "%s"',
    (text) => {
      expect(enterCode(text)).toHaveBeenCalledWith('123456');
    },
  );

  test('does not complete before the last digit', () => {
    expect(enterCode('12345')).not.toHaveBeenCalled();
  });

  test('does not complete again for a seventh digit', () => {
    expect(enterCode('1234567', { value: '123456' })).not.toHaveBeenCalled();
  });
});

describe('Stepper', () => {
  test('increases the value by one', () => {
    const onChange = jest.fn();
    renderComponent(<Stepper label="Attempts" value={3} max={5} onChange={onChange} />);
    fireEvent.press(screen.getByRole('button', { name: 'Increase Attempts' }));
    expect(onChange).toHaveBeenCalledWith(4);
  });

  test('disables increasing at max', () => {
    renderComponent(<Stepper label="Attempts" value={5} max={5} onChange={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Increase Attempts' })).toBeDisabled();
  });

  test('disables decreasing at min', () => {
    renderComponent(<Stepper label="Attempts" value={1} min={1} onChange={jest.fn()} />);
    expect(screen.getByRole('button', { name: 'Decrease Attempts' })).toBeDisabled();
  });
});

describe('SegmentedControl', () => {
  function pressSegment(name) {
    const onChange = jest.fn();
    const options = [
      { value: 'today', label: 'Today' },
      { value: 'week', label: '7 days' },
    ];
    renderComponent(<SegmentedControl options={options} value="today" onChange={onChange} />);
    fireEvent.press(screen.getByRole('tab', { name }));
    return onChange;
  }

  test('reports the pressed option', () => {
    expect(pressSegment('7 days')).toHaveBeenCalledWith('week');
  });

  test('ignores a press on the selected option', () => {
    expect(pressSegment('Today')).not.toHaveBeenCalled();
  });
});

test('SwitchItem toggles its value', () => {
  const onValueChange = jest.fn();
  renderComponent(<SwitchItem title="Active" value onValueChange={onValueChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Active', checked: true }));
  expect(onValueChange).toHaveBeenCalledWith(false);
});

test('SearchInput clears its text', () => {
  const onChangeText = jest.fn();
  renderComponent(<SearchInput value="Hana" onChangeText={onChangeText} />);
  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));
  expect(onChangeText).toHaveBeenCalledWith('');
});

test('FilterChip includes a count of zero in its label', () => {
  renderComponent(<FilterChip label="Won" count={0} onPress={jest.fn()} />);
  expect(screen.getByRole('button', { name: 'Won, 0' })).toBeOnTheScreen();
});

test('WeekStrip reports the pressed day', () => {
  const onSelect = jest.fn();
  renderComponent(
    <WeekStrip
      days={[{ key: '2027-01-14', weekday: 'Thu', dayOfMonth: 14 }]}
      onSelect={onSelect}
    />,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Thu 14' }));
  expect(onSelect).toHaveBeenCalledWith('2027-01-14');
});

test('SlotGrid marks only the selected slot as checked', () => {
  const slots = ['9:30', '10:00'].map((label) => ({ key: label, label }));
  renderComponent(<SlotGrid slots={slots} selectedKey="10:00" onSelect={jest.fn()} />);
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('10:00');
});
