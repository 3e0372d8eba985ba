import { Screen } from '../../../components';

export function LeadsScreen() {
  return <Screen variant="large" title="Leads" />;
}
