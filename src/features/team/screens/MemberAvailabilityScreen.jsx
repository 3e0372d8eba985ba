import { Screen } from '../../../components';
import { useListTeamQuery, useUpdateMemberMutation } from '../api';
import { AvailabilityForm } from '../components/AvailabilityForm';
import { MemberQueryView } from '../components/MemberQueryView';

const TITLE = 'Availability';

export function MemberAvailabilityScreen({ route }) {
  const { memberId } = route.params;
  const query = useListTeamQuery();
  const [updateMember] = useUpdateMemberMutation();
  const member = query.data?.find(({ id }) => id === memberId);

  if (!member) {
    return (
      <Screen title={TITLE}>
        <MemberQueryView query={query} memberId={memberId} />
      </Screen>
    );
  }
  return (
    <AvailabilityForm
      title={TITLE}
      subtitle={member.name}
      member={member}
      onSubmit={(patchedMemberChangeRequest) =>
        updateMember({ memberId, patchedMemberChangeRequest }).unwrap()
      }
    />
  );
}
