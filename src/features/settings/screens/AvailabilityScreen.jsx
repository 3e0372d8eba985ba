import { QueryView, Screen } from '../../../components';
import { SkeletonList } from '../../../design-system';
import { AvailabilityForm } from '../../team/components/AvailabilityForm';
import { useGetProfileQuery, useUpdateProfileMutation } from '../api';

const TITLE = 'Your availability';

export function AvailabilityScreen() {
  const query = useGetProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();

  if (!query.data) {
    return (
      <Screen title={TITLE}>
        <QueryView query={query} skeleton={<SkeletonList variant="grouped" />} />
      </Screen>
    );
  }
  return (
    <AvailabilityForm
      title={TITLE}
      member={query.data}
      onSubmit={(values) => updateProfile({ patchedProfileChangeRequest: values }).unwrap()}
    />
  );
}
