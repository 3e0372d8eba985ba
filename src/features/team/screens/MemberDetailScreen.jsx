import { useMember, useOrganisation } from '../../../app/sessionHooks';
import { Screen } from '../../../components';
import {
  InlineAlert,
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  ScreenScrollView,
  SectionTitle,
} from '../../../design-system';
import {
  OFFLINE_REASON,
  useIsOffline,
  useMutationFeedback,
  useRefreshControl,
} from '../../../hooks';
import { useOpenTab } from '../../../navigation/hooks';
import { ROLES, ROUTES } from '../../../navigation/routes';
import { formatPhone } from '../../../utils/phone';
import { useInviteMemberMutation, useListTeamQuery } from '../api';
import { MemberHeader } from '../components/MemberHeader';
import { MemberQueryView } from '../components/MemberQueryView';
import { MemberRemoval } from '../components/MemberRemoval';
import { MemberRole } from '../components/MemberRole';
import { groupWeeklyHours } from '../components/weeklyHours';
import {
  getAvailabilityBadge,
  isLastAdministrator,
  LAST_ADMINISTRATOR_REASON,
} from '../presentation';

export function MemberDetailScreen({ navigation, route }) {
  const { memberId } = route.params;
  const currentMember = useMember();
  const { timezone, country } = useOrganisation();
  const isOffline = useIsOffline();
  const openTab = useOpenTab();
  const reportMutation = useMutationFeedback();
  const [inviteMember] = useInviteMemberMutation();
  const query = useListTeamQuery();
  const refreshControl = useRefreshControl(query);
  const canEdit = currentMember.role === ROLES.ADMIN;
  const canEditNow = canEdit && !isOffline;
  const openAvailability = canEditNow
    ? () => navigation.navigate(ROUTES.MEMBER_AVAILABILITY, { memberId })
    : undefined;

  const resendInvitation = ({ email, role }) =>
    reportMutation(inviteMember({ invitationRequest: { email, role } }), 'Invitation sent again');

  const renderMember = (member, team) => {
    const isInvited = member.status === 'invited';
    const hoursLines = groupWeeklyHours(member.availability).map(
      ({ days, hours }) => `${days} · ${hours}`,
    );
    const offlineReason = isOffline ? OFFLINE_REASON : undefined;
    const disabledReason = isLastAdministrator(member, team)
      ? LAST_ADMINISTRATOR_REASON
      : offlineReason;

    return (
      <ScreenScrollView refreshControl={refreshControl}>
        <MemberHeader
          name={member.name}
          email={member.email}
          badge={getAvailabilityBadge(member, timezone, Date.now())}
        />
        {isInvited && (
          <InlineAlert
            tone="blue"
            icon="email-fast-outline"
            message="They join when they next open Leadline with this address."
            actionLabel="Send the invitation again"
            onAction={canEditNow ? () => resendInvitation(member) : undefined}
          />
        )}
        <SectionTitle title="Role" />
        <MemberRole member={member} canEdit={canEdit} disabledReason={disabledReason} />
        <SectionTitle title="Availability" />
        <ListCard separatorInset={MENU_ITEM_INSET}>
          <MenuItem
            icon="phone-forward-outline"
            tone={member.transferPhone ? 'violet' : 'amber'}
            title="Transfer number"
            subtitle={
              formatPhone(member.transferPhone, country) || 'Not set, so no calls are transferred'
            }
            onPress={openAvailability}
          />
          <MenuItem
            icon="clock-outline"
            title="Weekly hours"
            subtitle={hoursLines.join('\n') || 'No hours set'}
            onPress={openAvailability}
          />
        </ListCard>
        {!isInvited && (
          <ListCard separatorInset={MENU_ITEM_INSET}>
            <MenuItem
              icon="account-multiple-outline"
              tone="blue"
              title="Leads"
              subtitle="Open the ones they own"
              onPress={() => openTab(ROUTES.LEADS, { ownerId: memberId })}
            />
            <MenuItem
              icon="calendar-blank-outline"
              tone="blue"
              title="Meetings"
              subtitle="Open their agenda"
              onPress={() => openTab(ROUTES.MEETINGS, { repId: memberId })}
            />
          </ListCard>
        )}
        {canEdit && (
          <MemberRemoval
            member={member}
            isCurrentUser={memberId === currentMember.id}
            disabledReason={disabledReason}
            onRemoved={() => navigation.goBack()}
          />
        )}
      </ScreenScrollView>
    );
  };

  return (
    <Screen title="Member" query={query}>
      <MemberQueryView query={query} memberId={memberId}>
        {renderMember}
      </MemberQueryView>
    </Screen>
  );
}
