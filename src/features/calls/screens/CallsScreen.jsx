import { Screen } from '../../../components';

export function CallsScreen() {
  return <Screen variant="large" title="Calls" />;
}
