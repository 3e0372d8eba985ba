import {
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  SectionTitle,
  StatusBadge,
} from '../../../design-system';
import { describeNotice } from '../presentation';

/** Whether the latest confirmation or cancellation reached each participant. */
export function MeetingNotices({ meeting }) {
  const notices = [
    ['Client', meeting.clientNotice],
    ['Representative', meeting.repNotice],
  ].filter(([, notice]) => notice);

  if (notices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={meeting.status === 'cancelled' ? 'Cancellations' : 'Confirmations'} />
      <ListCard separatorInset={MENU_ITEM_INSET}>
        {notices.map(([recipient, notice]) => {
          const { label, tone, text } = describeNotice(notice);
          return (
            <MenuItem
              key={recipient}
              icon={notice.channel === 'sms' ? 'message-text-outline' : 'email-outline'}
              tone={tone}
              title={recipient}
              subtitle={text}
              trailing={<StatusBadge label={label} tone={tone} />}
            />
          );
        })}
      </ListCard>
    </>
  );
}
