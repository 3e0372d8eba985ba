import { Screen } from '../../../components';

export function DashboardScreen() {
  return <Screen variant="large" title="Dashboard" />;
}
