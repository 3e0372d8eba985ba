import { useServices } from '../../../app/services';
import { InlineAlert, ListCard, SectionTitle } from '../../../design-system';
import { useNotificationPermission } from '../hooks';
import { ProfileSwitch } from './ProfileSwitch';

export function NotificationSettings({ profile }) {
  const { notifications } = useServices();
  const [permission, requestPermission] = useNotificationPermission();

  return (
    <>
      <SectionTitle title="Notifications" />
      {permission === 'denied' && (
        <InlineAlert
          icon="bell-off-outline"
          title="Notifications are blocked on this phone"
          message="You won’t see who is calling before a transfer rings. Allow notifications for Leadline in your phone’s settings."
          actionLabel="Open settings"
          onAction={() => notifications.openSettings()}
        />
      )}
      {permission === 'undetermined' && (
        <InlineAlert
          tone="violet"
          icon="bell-outline"
          message="Leadline needs your permission to show notifications."
          actionLabel="Allow notifications"
          onAction={requestPermission}
        />
      )}
      <ListCard>
        <ProfileSwitch
          profile={profile}
          name="notificationsEnabled"
          icon="bell-outline"
          title="Notify me"
          subtitle="Transfers and meetings"
        />
      </ListCard>
    </>
  );
}
