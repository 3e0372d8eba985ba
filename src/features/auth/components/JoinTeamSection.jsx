import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { getErrorMessage } from '../../../api';
import { loadAccount } from '../../../app/sessionActions';
import { useAccount, useSignOut } from '../../../app/sessionHooks';
import { Button, spacing, Typography, useSnackbar } from '../../../design-system';

/** For a user who expects an invitation. Loading the account accepts it. */
export function JoinTeamSection() {
  const dispatch = useDispatch();
  const account = useAccount();
  const signOut = useSignOut();
  const showSnackbar = useSnackbar();
  const [isChecking, setIsChecking] = useState(false);

  const checkInvitations = async () => {
    setIsChecking(true);
    try {
      const { memberships } = await dispatch(loadAccount());
      if (memberships.length === 0) {
        showSnackbar('No invitation has arrived yet.', { type: 'info' });
      }
    } catch (error) {
      showSnackbar(getErrorMessage(error), { type: 'error' });
    }
    setIsChecking(false);
  };

  return (
    <View style={styles.section}>
      <Typography variant="bodySmall" color="textTertiary" align="center">
        Joining a team? Ask an administrator to invite {account?.email}.
      </Typography>
      <Button
        variant="tonal"
        size="small"
        label="Check for an invitation"
        isLoading={isChecking}
        onPress={checkInvitations}
      />
      <Button variant="text" size="small" label="Sign out" onPress={signOut} />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing[8], paddingTop: spacing[8] },
});
