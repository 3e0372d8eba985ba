import { QueryGate } from '../../../components';
import { AvailabilityForm } from '../../team/components/AvailabilityForm';
import { useGetProfileQuery, useUpdateProfileMutation } from '../api';

const TITLE = 'Your availability';

export function AvailabilityScreen() {
  const query = useGetProfileQuery();
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <QueryGate title={TITLE} query={query}>
      {(profile) => (
        <AvailabilityForm
          title={TITLE}
          member={profile}
          onSubmit={(values) => updateProfile({ patchedProfileChangeRequest: values }).unwrap()}
        />
      )}
    </QueryGate>
  );
}
