import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { selectOrganisationId, selectToken } from '../app/sessionSlice';
import { CreateOrganisationScreen } from '../features/auth/screens/CreateOrganisationScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { MainTabs } from './MainTabs';
import { RoleGuard } from './RoleGuard';
import { ROUTES, STACK_ROUTES } from './routes';
import { MEMBER_SCREENS } from './screens';

const Stack = createNativeStackNavigator();

const renderGuardedScreen = ({ route, children }) => (
  <RoleGuard routeName={route.name}>{children}</RoleGuard>
);

export function RootNavigator() {
  const token = useSelector(selectToken);
  const organisationId = useSelector(selectOrganisationId);
  const isMotionReduced = useReducedMotion();

  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      {!token && <Stack.Screen name={ROUTES.SIGN_IN} component={SignInScreen} />}
      {token && !organisationId && (
        <Stack.Screen name={ROUTES.CREATE_ORGANISATION} component={CreateOrganisationScreen} />
      )}
      {token && organisationId && (
        <Stack.Group screenLayout={renderGuardedScreen}>
          <Stack.Screen name={ROUTES.TABS} component={MainTabs} />
          {Object.entries(MEMBER_SCREENS)
            .filter(([name]) => name in STACK_ROUTES)
            .map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                options={{
                  ...STACK_ROUTES[name].options,
                  ...(isMotionReduced && { animation: 'fade' }),
                }}
              />
            ))}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
