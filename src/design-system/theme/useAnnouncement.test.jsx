import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useAnnouncement } from './useAnnouncement';

function renderAnnouncement({ isFocused }) {
  const navigation = { isFocused: () => isFocused };
  renderHook(() => useAnnouncement('Offline'), {
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
}

afterEach(() => jest.clearAllMocks());

test('announces a message on the focused screen', () => {
  renderAnnouncement({ isFocused: true });
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Offline');
});

test('ignores a message on a covered screen', () => {
  renderAnnouncement({ isFocused: false });
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});
