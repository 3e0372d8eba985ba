import { ConversationMarker, MessageBubble, StatusBadge } from '../../../design-system';

export const CUSTOMER_NAME = 'You, as the customer';

function describeAnswer({ questionLabel, value, isAccepted }) {
  const answer = `${questionLabel.replace(/\?$/, '')}: ${value}`;
  return isAccepted
    ? { icon: 'check-circle', tone: 'teal', label: `Answer captured · ${answer}` }
    : { icon: 'alert-circle', tone: 'amber', label: `Doesn’t qualify · ${answer}` };
}

/** Returns the marker for what a real call would do at `event`, or null. */
function describeAction({ type, time }, agentName) {
  switch (type) {
    case 'transfer_requested':
      return {
        icon: 'phone-forward',
        tone: 'violet',
        label: `${agentName} would transfer the call here`,
      };
    case 'meeting_booked':
      return { icon: 'calendar-check', tone: 'green', label: `${agentName} would book ${time}` };
    case 'callback_scheduled':
      return {
        icon: 'phone-clock',
        tone: 'blue',
        label: time ? `${agentName} would call back ${time}` : 'A callback would be requested',
      };
    case 'opted_out':
      return {
        icon: 'phone-cancel',
        tone: 'red',
        label: 'This number would join the do-not-call list',
      };
    case 'call_ended':
      return { icon: 'phone-hangup', tone: 'grey', label: 'The call would end here' };
    default:
      return null;
  }
}

const renderMarker = (marker, index) => <ConversationMarker key={index} {...marker} />;

/** The customer's message, the answers captured from it, the agent's reply and its actions. */
export function TestTurn({ turn: { customerText, events, reply }, agentName }) {
  const listEvents = (type) => events.filter((event) => event.type === type);
  const fileNames = new Set(listEvents('knowledge_cited').map((event) => event.fileName));
  const actions = events.map((event) => describeAction(event, agentName)).filter(Boolean);

  return (
    <>
      {customerText && (
        <MessageBubble speaker="customer" name={CUSTOMER_NAME} text={customerText} />
      )}
      {listEvents('answer_saved').map(describeAnswer).map(renderMarker)}
      {reply ? (
        <MessageBubble name={agentName} text={reply}>
          {[...fileNames].map((fileName) => (
            <StatusBadge
              key={fileName}
              icon="file-document-outline"
              tone="violet"
              label={fileName}
            />
          ))}
        </MessageBubble>
      ) : null}
      {actions.map(renderMarker)}
    </>
  );
}
