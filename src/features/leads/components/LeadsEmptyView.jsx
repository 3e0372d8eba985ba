import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useOrganisation, useRole } from '../../../app/sessionHooks';
import { Card, CopyField, EmptyView, spacing, TextLink, Typography } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROLES, ROUTES } from '../../../navigation/routes';

export function LeadsEmptyView() {
  const navigation = useNavigation();
  const role = useRole();
  const isOffline = useIsOffline();
  const { intakeUrl } = useOrganisation();
  const isRep = role === ROLES.REP;

  return (
    <EmptyView
      icon="account-plus-outline"
      title={isRep ? 'No leads assigned yet' : 'Your leads will land here'}
      message={
        isRep
          ? 'New leads are shared out as they come in. You can also add your own.'
          : 'Point your website form at this address and each enquiry appears within seconds.'
      }
      actionLabel="Add lead"
      actionIcon="plus"
      actionDisabled={isOffline}
      onAction={() => navigation.navigate(ROUTES.ADD_LEAD)}
    >
      {!isRep && (
        <Card style={styles.card}>
          <CopyField label="Form intake address" value={intakeUrl} />
          {role === ROLES.ADMIN ? (
            <TextLink
              label="Get the secret and connect your form"
              onPress={() => navigation.navigate(ROUTES.CONNECT_FORM)}
            />
          ) : (
            <Typography variant="bodySmall" color="textTertiary">
              Your form also needs the secret, which an administrator has.
            </Typography>
          )}
        </Card>
      )}
    </EmptyView>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[12] },
});
