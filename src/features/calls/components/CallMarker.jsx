import { ConversationMarker } from '../../../design-system';
import { joinDetails } from '../../../utils/format';

const MARKER_APPEARANCES = {
  answer_saved: { icon: 'check-circle', tone: 'teal', title: 'Answer saved' },
  knowledge_cited: { icon: 'file-document-outline', tone: 'grey', title: 'Source' },
  transfer_requested: { icon: 'phone-forward', tone: 'violet', title: 'Transferring' },
  meeting_booked: { icon: 'calendar-check', tone: 'green', title: 'Meeting booked' },
  callback_scheduled: { icon: 'phone-clock', tone: 'blue', title: 'Callback' },
  opted_out: { icon: 'phone-cancel', tone: 'red', title: 'Opted out' },
  call_ended: { icon: 'phone-hangup', tone: 'grey', title: 'Call ended' },
};

/** An event of the conversation, from the API's marker `type` and `detail`. */
export function CallMarker({ type, detail }) {
  const { icon, tone, title } = MARKER_APPEARANCES[type];
  // The detail of `call_ended` is an outcome code, not text for users.
  const label = type === 'call_ended' ? title : joinDetails(title, detail);
  return <ConversationMarker icon={icon} tone={tone} label={label} />;
}
