import { useTimeZone } from '../../../../app/sessionHooks';
import { EmptyView, InfoPanel } from '../../../../design-system';
import { formatDayAndTime } from '../../../../utils/dates';

function describeOutcome({ status, outcome, failureMessage, answeredAt }) {
  if (status === 'failed') {
    return { icon: 'phone-alert', tone: 'red', title: 'Didn’t connect', message: failureMessage };
  }
  if (outcome === 'voicemail') {
    return {
      icon: 'voicemail',
      tone: 'amber',
      title: 'Reached voicemail',
      message: 'No message was left.',
    };
  }
  const message = answeredAt ? 'The call ended before anyone spoke.' : 'Nobody picked up.';
  return { icon: 'phone-missed', tone: 'amber', title: 'No answer', message };
}

export function UnansweredCall({ call }) {
  const timeZone = useTimeZone();
  return (
    <EmptyView {...describeOutcome(call)}>
      {call.nextAttemptAt ? (
        <InfoPanel
          icon="phone-clock"
          title="Next attempt"
          subtitle={formatDayAndTime(call.nextAttemptAt, timeZone)}
        />
      ) : (
        <InfoPanel icon="phone-off-outline" tone="grey" title="No further attempt is planned" />
      )}
    </EmptyView>
  );
}
