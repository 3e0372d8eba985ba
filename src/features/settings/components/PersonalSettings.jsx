import { useNavigation } from '@react-navigation/native';
import { useMember, useOrganisation } from '../../../app/sessionHooks';
import { ListCard, MENU_ITEM_INSET, MenuItem, SectionTitle } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { formatPhone } from '../../../utils/phone';
import { summariseWeeklyHours } from '../../team/components/weeklyHours';
import { ProfileSwitch } from './ProfileSwitch';

const NOT_LOADED = 'Not loaded yet';

/** `profile` is undefined until it has loaded. */
export function PersonalSettings({ profile }) {
  const navigation = useNavigation();
  const { name } = useMember();
  const { country } = useOrganisation();
  const openAvailability = () => navigation.navigate(ROUTES.AVAILABILITY);
  const transferNumber = formatPhone(profile?.transferPhone, country);

  return (
    <>
      <SectionTitle title="You" />
      <ListCard separatorInset={MENU_ITEM_INSET}>
        <MenuItem
          icon="account-outline"
          title="Profile"
          subtitle={name}
          onPress={() => navigation.navigate(ROUTES.PROFILE)}
        />
        <MenuItem
          icon="clock-outline"
          title="Weekly hours"
          subtitle={profile ? summariseWeeklyHours(profile.availability) : NOT_LOADED}
          onPress={openAvailability}
        />
        <MenuItem
          icon="phone-forward-outline"
          tone={profile && !transferNumber ? 'amber' : 'violet'}
          title="Transfer number"
          subtitle={profile ? transferNumber || 'Add one to take calls' : NOT_LOADED}
          onPress={openAvailability}
        />
        <ProfileSwitch
          profile={profile}
          name="away"
          icon="coffee-outline"
          title="Away"
          subtitle="Stops transfers to you"
        />
      </ListCard>
    </>
  );
}
