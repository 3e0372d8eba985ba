import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { BottomTabBar } from '../design-system';
import { ROUTES, TAB_ROUTES } from './routes';
import { MEMBER_SCREENS } from './screens';

const Tabs = createBottomTabNavigator();

const TAB_ICONS = {
  [ROUTES.DASHBOARD]: { active: 'view-dashboard', inactive: 'view-dashboard-outline' },
  [ROUTES.LEADS]: { active: 'account-multiple', inactive: 'account-multiple-outline' },
  [ROUTES.CALLS]: { active: 'phone', inactive: 'phone-outline' },
  [ROUTES.MEETINGS]: { active: 'calendar-blank', inactive: 'calendar-blank-outline' },
  [ROUTES.MORE]: { active: 'dots-horizontal-circle', inactive: 'dots-horizontal-circle-outline' },
};

const renderTabBar = (props) => <BottomTabBar {...props} icons={TAB_ICONS} />;

export function MainTabs() {
  return (
    <Tabs.Navigator
      backBehavior="firstRoute"
      screenOptions={{ headerShown: false }}
      tabBar={renderTabBar}
    >
      {Object.keys(TAB_ROUTES).map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={MEMBER_SCREENS[name]}
          options={{ title: name }}
        />
      ))}
    </Tabs.Navigator>
  );
}
