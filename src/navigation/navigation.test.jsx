import { getStateFromPath } from '@react-navigation/native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';
import { createFakeServices, renderScreen } from '../../test';
import { linking } from './linking';
import { NotificationRouter } from './NotificationRouter';
import { RoleGuard } from './RoleGuard';
import { ROUTES, STACK_ROUTES } from './routes';

describe('linking', () => {
  test.each(Object.entries(STACK_ROUTES))(
    'the path of %s opens it above the tabs',
    (name, route) => {
      const state = getStateFromPath(route.path.replace(/:\w+/, 'record-1'), linking.config);

      expect(state.routes.map((item) => item.name)).toEqual([ROUTES.TABS, name]);
    },
  );
});

describe('RoleGuard', () => {
  function AgentsScreen() {
    return (
      <RoleGuard routeName={ROUTES.AGENTS}>
        <Text>Agent list</Text>
      </RoleGuard>
    );
  }

  test('shows the screen to a permitted role', () => {
    renderScreen(AgentsScreen, { role: 'admin' });

    expect(screen.getByText('Agent list')).toBeOnTheScreen();
  });

  test.each(['manager', 'rep'])('tells a %s who has access instead', (role) => {
    renderScreen(AgentsScreen, { role });

    expect(screen.getByText('Only administrators can open this.')).toBeOnTheScreen();
    expect(screen.queryByText('Agent list')).toBeNull();
  });
});

describe('NotificationRouter', () => {
  test('a transfer notification opens the notice with its text', () => {
    const { getCurrentRoute, services } = renderScreen(NotificationRouter);
    const params = { callId: 'call-1', callerName: 'Hana Sato', reason: 'Wants a quote' };

    act(() => services.notifications.press({ kind: 'transfer', ...params }));

    expect(getCurrentRoute()).toEqual({ name: ROUTES.INCOMING_TRANSFER, params });
  });

  test('a meeting notification opens the meeting', () => {
    const { getCurrentRoute, services } = renderScreen(NotificationRouter);

    act(() => services.notifications.press({ kind: 'meeting', meetingId: 'meeting-1' }));

    expect(getCurrentRoute()).toEqual({
      name: ROUTES.MEETING_DETAIL,
      params: { meetingId: 'meeting-1' },
    });
  });

  test('asks for a permission that is undetermined', async () => {
    const services = createFakeServices();
    services.notifications.getPermission.mockResolvedValue('undetermined');

    renderScreen(NotificationRouter, { services });

    await waitFor(() => expect(services.notifications.requestPermission).toHaveBeenCalled());
  });
});
