import { useOrganisation } from '../../../app/sessionHooks';
import { QueryView, Screen } from '../../../components';
import { joinDetails } from '../../../utils/format';
import { DIRECTION_LABELS } from '../components/callLabels';
import { CallDetailSkeleton } from '../components/detail/CallDetailSkeleton';
import { CallReview } from '../components/detail/CallReview';
import { UnansweredCall } from '../components/detail/UnansweredCall';
import { LiveCall } from '../components/live/LiveCall';
import { OpenLeadButton } from '../components/OpenLeadButton';
import { useStreamedEntries } from '../hooks/liveTranscript';
import { useCall } from '../hooks/useCall';
import { formatStart, getCallerName, isUnanswered } from '../presentation';

/** Shows the live view until the call ends, then Call Detail, whichever route opened it. */
export function CallScreen({ route }) {
  const { callId, atSec } = route.params;
  const startSec = Number(atSec) >= 0 ? Number(atSec) : undefined;
  return <CallContent key={`${callId} ${startSec}`} callId={callId} startSec={startSec} />;
}

function CallContent({ callId, startSec }) {
  const { country, timezone } = useOrganisation();
  const { query, call } = useCall(callId);
  // Subscribed before the call has loaded, so that no line falls between response and stream.
  const streamedEntries = useStreamedEntries(callId);

  if (call?.isLive) {
    return <LiveCall call={call} query={query} streamedEntries={streamedEntries} />;
  }

  const subtitle =
    call &&
    joinDetails(
      DIRECTION_LABELS[call.direction],
      call.agent.name,
      formatStart(call.startedAt, timezone),
    );

  return (
    <Screen
      title={call ? getCallerName(call, country) : 'Call'}
      subtitle={subtitle}
      actions={<OpenLeadButton lead={call?.lead} />}
      query={query}
    >
      <QueryView
        query={query}
        fallbackData={call}
        skeleton={<CallDetailSkeleton />}
        notFoundTitle="This call isn’t available"
        notFoundMessage="It was deleted with its lead, or it wasn’t transferred to you. Administrators and managers can open every call."
      >
        {() =>
          isUnanswered(call) ? (
            <UnansweredCall call={call} />
          ) : (
            <CallReview call={call} query={query} startSec={startSec} />
          )
        }
      </QueryView>
    </Screen>
  );
}
