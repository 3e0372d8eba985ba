import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useOrganisation } from '../../../app/sessionHooks';
import { Button, createThemedStyles, InfoPanel } from '../../../design-system';
import { useIsOffline, useMutationFeedback, useNow } from '../../../hooks';
import { useCanOpenRoute } from '../../../navigation/hooks';
import { ROUTES } from '../../../navigation/routes';
import { useScheduleFollowUpMutation } from '../api';
import { describeFollowUp, FOLLOW_UP_ACTIONS } from '../followUp';
import { useChangeLead, useContactLead } from '../hooks';
import { ConsentDialog } from './ConsentDialog';

/** When the next call is, or why there is none, with the action that resolves it. */
export function FollowUpPanel({ lead, onBookMeeting }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const canOpenRoute = useCanOpenRoute();
  const isOffline = useIsOffline();
  const { timezone } = useOrganisation();
  const now = useNow(15_000);
  const reportMutation = useMutationFeedback();
  const [changeLead, isChanging] = useChangeLead();
  const [scheduleFollowUp, { isLoading: isScheduling }] = useScheduleFollowUpMutation();
  const { openDialler } = useContactLead(lead);
  const [isAskingConsent, setIsAskingConsent] = useState(false);
  const { action, meetingId, ...panelProps } = describeFollowUp(lead, timezone, now);

  const createLink = (routeName, params) =>
    canOpenRoute(routeName) ? () => navigation.navigate(routeName, params) : undefined;
  const liveCall = lead.timeline?.find(({ call }) => call?.isLive && call.canOpen);
  const runAction = {
    [FOLLOW_UP_ACTIONS.BOOK_MEETING]: onBookMeeting,
    [FOLLOW_UP_ACTIONS.CHANGE_HOURS]: createLink(ROUTES.ORGANISATION_SETTINGS),
    [FOLLOW_UP_ACTIONS.DIAL]: openDialler,
    [FOLLOW_UP_ACTIONS.EDIT_NUMBER]: createLink(ROUTES.EDIT_LEAD, { leadId: lead.id }),
    [FOLLOW_UP_ACTIONS.OPEN_AGENT]: lead.agentId
      ? createLink(ROUTES.AGENT_EDITOR, { agentId: lead.agentId })
      : createLink(ROUTES.AGENTS),
    [FOLLOW_UP_ACTIONS.OPEN_AGENTS]: createLink(ROUTES.AGENTS),
    [FOLLOW_UP_ACTIONS.OPEN_CALL]:
      liveCall && createLink(ROUTES.LIVE_CALL, { callId: liveCall.id }),
    [FOLLOW_UP_ACTIONS.OPEN_DO_NOT_CALL]: createLink(ROUTES.DO_NOT_CALL, { search: lead.phone }),
    [FOLLOW_UP_ACTIONS.RECORD_CONSENT]: () => setIsAskingConsent(true),
    [FOLLOW_UP_ACTIONS.REOPEN]: () =>
      changeLead(lead, { stage: lead.lastContactAt ? 'contacted' : 'new' }, 'Lead reopened'),
    [FOLLOW_UP_ACTIONS.SCHEDULE_CALL]: () =>
      reportMutation(scheduleFollowUp({ leadId: lead.id }), 'Call scheduled'),
  }[action];

  return (
    <>
      <InfoPanel
        {...panelProps}
        onPress={meetingId && createLink(ROUTES.MEETING_DETAIL, { meetingId })}
      >
        {runAction && !isOffline && (
          <Button
            variant="tonal"
            size="small"
            tone={panelProps.tone === 'grey' ? 'violet' : panelProps.tone}
            label={action}
            isLoading={isChanging || isScheduling}
            onPress={runAction}
            style={styles.action}
          />
        )}
      </InfoPanel>
      <ConsentDialog
        lead={isAskingConsent ? lead : null}
        confirmLabel="Yes, they agreed"
        onClose={() => setIsAskingConsent(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  action: { backgroundColor: colors.surface },
}));
