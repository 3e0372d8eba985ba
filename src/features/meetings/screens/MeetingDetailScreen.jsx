import { useCachedListRow } from '../../../api';
import { useOrganisation } from '../../../app/sessionHooks';
import { QueryView, Screen } from '../../../components';
import {
  ANSWER_ITEM_INSET,
  AnswerItem,
  Avatar,
  InlineAlert,
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  ScreenScrollView,
  SectionTitle,
  SkeletonList,
  Typography,
} from '../../../design-system';
import { useNow, useRefreshControl } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import { formatDayAndTime } from '../../../utils/dates';
import { getContactName } from '../../../utils/names';
import { formatPhone } from '../../../utils/phone';
import { useGetMeetingQuery } from '../api';
import { MeetingActions } from '../components/MeetingActions';
import { MeetingNotices } from '../components/MeetingNotices';
import { MeetingSummary } from '../components/MeetingSummary';
import { CLOCK_INTERVAL_MS, isUpcoming } from '../presentation';

export function MeetingDetailScreen({ navigation, route }) {
  const { meetingId } = route.params;
  const { timezone, country } = useOrganisation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const query = useGetMeetingQuery({ meetingId });
  const listRow = useCachedListRow('listMeetingPages', meetingId);
  const refreshControl = useRefreshControl(query);

  // A list row has no `canChange`: a member can change every meeting in their own list.
  const renderMeeting = ({ canChange = true, canOpenLead = true, answers = [], ...meeting }) => {
    const { lead, rep } = meeting;
    const contactDetails = [lead.name && formatPhone(lead.phone, country), lead.email];
    const openLead = () => navigation.navigate(ROUTES.LEAD_DETAIL, { leadId: lead.id });

    return (
      <>
        <ScreenScrollView refreshControl={refreshControl}>
          <MeetingSummary meeting={meeting} now={now} />
          {meeting.needsRep && (
            <InlineAlert
              title={`${rep.name} left the team`}
              message="Nobody else was free at this time. Reschedule to choose who takes it."
            />
          )}
          <SectionTitle title="Participants" />
          <ListCard separatorInset={MENU_ITEM_INSET}>
            <MenuItem
              leading={<Avatar name={lead.name} size={36} />}
              title={getContactName(lead, country)}
              subtitle={contactDetails.filter(Boolean).join('\n') || 'Client'}
              onPress={canOpenLead ? openLead : undefined}
            />
            <MenuItem
              leading={<Avatar name={rep.name} size={36} />}
              title={rep.name}
              subtitle="Representative"
            />
          </ListCard>
          {answers.length > 0 && (
            <>
              <SectionTitle title="Answers" detail={`Score ${lead.score}`} />
              <ListCard separatorInset={ANSWER_ITEM_INSET}>
                {answers.map(({ questionText, value }, index) => (
                  <AnswerItem key={index} question={questionText} answer={value} />
                ))}
              </ListCard>
            </>
          )}
          <MeetingNotices meeting={meeting} />
          <Typography variant="bodySmall" color="textTertiary" align="center">
            Booked by {meeting.createdBy === 'agent' ? 'the agent' : 'your team'} ·{' '}
            {formatDayAndTime(meeting.createdAt, timezone, now)}
          </Typography>
        </ScreenScrollView>
        {canChange && isUpcoming(meeting, now) && <MeetingActions meeting={meeting} />}
      </>
    );
  };

  return (
    <Screen title="Meeting" query={query}>
      <QueryView
        query={query}
        fallbackData={listRow}
        skeleton={<SkeletonList rowCount={4} />}
        notFoundTitle="This meeting is no longer here"
        notFoundMessage="Its lead was deleted, or it was given to someone else."
      >
        {renderMeeting}
      </QueryView>
    </Screen>
  );
}
