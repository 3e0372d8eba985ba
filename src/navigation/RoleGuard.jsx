import { useNavigation } from '@react-navigation/native';
import { useRole } from '../app/sessionHooks';
import { Screen } from '../components/Screen';
import { AccessDeniedView } from '../design-system';
import { canOpenRoute, STACK_ROUTES } from './routes';

/** Renders `children` only if the member's role may open `routeName`. */
export function RoleGuard({ routeName, children }) {
  const navigation = useNavigation();
  const role = useRole();

  if (canOpenRoute(role, routeName)) {
    return children;
  }
  return (
    <Screen>
      <AccessDeniedView
        message={`Only ${STACK_ROUTES[routeName].access.label} can open this.`}
        onBack={navigation.goBack}
      />
    </Screen>
  );
}
