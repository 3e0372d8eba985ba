import { Screen } from '../../../components';

export function MeetingsScreen() {
  return <Screen variant="large" title="Meetings" />;
}
