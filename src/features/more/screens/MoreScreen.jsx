import { Screen } from '../../../components';

export function MoreScreen() {
  return <Screen variant="large" title="More" />;
}
