import { fireEvent, screen } from '@testing-library/react-native';

import { renderComponent } from '../../../../test/renderComponent';
import { BottomTabBar } from './BottomTabBar';

const ICON_NAMES = { active: 'phone', inactive: 'phone-outline' };

function pressTab(name, { defaultPrevented = false } = {}) {
  const navigation = { emit: jest.fn(() => ({ defaultPrevented })), navigate: jest.fn() };
  renderComponent(
    <BottomTabBar
      state={{
        index: 0,
        routes: [
          { key: 'leads', name: 'Leads' },
          { key: 'calls', name: 'Calls' },
        ],
      }}
      descriptors={{ leads: { options: {} }, calls: { options: {} } }}
      icons={{ Leads: ICON_NAMES, Calls: ICON_NAMES }}
      navigation={navigation}
    />,
  );
  fireEvent.press(screen.getByRole('tab', { name }));
  return navigation;
}

test('navigates to the pressed tab', () => {
  expect(pressTab('Calls').navigate).toHaveBeenCalledWith('Calls', undefined);
});

test('only emits tabPress for the selected tab, so that its list can scroll to the top', () => {
  const navigation = pressTab('Leads');
  expect(navigation.emit).toHaveBeenCalledWith(
    expect.objectContaining({ type: 'tabPress', target: 'leads' }),
  );
  expect(navigation.navigate).not.toHaveBeenCalled();
});

test('does not navigate when a listener prevents it', () => {
  expect(pressTab('Calls', { defaultPrevented: true }).navigate).not.toHaveBeenCalled();
});
