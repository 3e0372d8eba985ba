import { useNavigation } from '@react-navigation/native';
import { InlineAlert } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useGetProfileQuery } from '../../settings/api';

/** Tells a representative when their own settings keep transfers from reaching them. */
export function TransferReadinessAlert() {
  const navigation = useNavigation();
  const { data: profile } = useGetProfileQuery();

  if (profile && !profile.transferPhone) {
    return (
      <InlineAlert
        tone="violet"
        icon="phone-forward-outline"
        title="Add your transfer number"
        message="Your agent rings it when a caller asks for a person."
        onPress={() => navigation.navigate(ROUTES.AVAILABILITY)}
      />
    );
  }
  if (profile?.away) {
    return (
      <InlineAlert
        icon="coffee-outline"
        title="You’re away"
        message="No calls are transferred to you."
        onPress={() => navigation.navigate(ROUTES.SETTINGS)}
      />
    );
  }
  return null;
}
