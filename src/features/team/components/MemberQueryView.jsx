import { useNavigation } from '@react-navigation/native';
import { QueryView } from '../../../components';
import { NotFoundView, SkeletonList } from '../../../design-system';

/** A QueryView over the team `query` that renders `children(member, team)` for `memberId`. */
export function MemberQueryView({ query, memberId, children }) {
  const navigation = useNavigation();

  const renderMember = (team) => {
    const member = team.find(({ id }) => id === memberId);
    if (member) {
      return children(member, team);
    }
    return (
      <NotFoundView
        title="No longer on the team"
        message="They were removed, or their invitation was withdrawn."
        onBack={() => navigation.goBack()}
      />
    );
  };

  return (
    <QueryView query={query} skeleton={<SkeletonList rowCount={4} />}>
      {renderMember}
    </QueryView>
  );
}
