import { SwitchItem } from '../../../design-system';
import { OFFLINE_REASON, useIsOffline, useMutationFeedback } from '../../../hooks';
import { useUpdateProfileMutation } from '../api';

/** A switch that saves the boolean field `name` of `profile` at once. */
export function ProfileSwitch({ profile, name, subtitle, ...switchProps }) {
  const isOffline = useIsOffline();
  const reportMutation = useMutationFeedback();
  const [updateProfile] = useUpdateProfileMutation();

  return (
    <SwitchItem
      subtitle={isOffline ? OFFLINE_REASON : subtitle}
      value={profile?.[name] ?? false}
      disabled={isOffline || !profile}
      onValueChange={(value) =>
        reportMutation(updateProfile({ patchedProfileChangeRequest: { [name]: value } }))
      }
      {...switchProps}
    />
  );
}
