import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  ConfirmationDialog,
  CopyField,
  ListCard,
  MenuItem,
  PANEL_PADDING,
  SectionTitle,
  spacing,
  useSnackbar,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import { useRotateIntakeSecretMutation } from '../api';

export function WebFormSettings() {
  const navigation = useNavigation();
  const { intakeUrl, intakeSecret } = useOrganisation();
  const isOffline = useIsOffline();
  const showSnackbar = useSnackbar();
  const [rotateSecret, rotation] = useRotateIntakeSecretMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  const closeDialog = () => {
    setIsConfirming(false);
    rotation.reset();
  };

  const confirmRotation = async () => {
    const { error } = await rotateSecret();
    if (!error) {
      showSnackbar('Secret replaced. Copy it into your form.', { type: 'success' });
      closeDialog();
    }
  };

  return (
    <>
      <SectionTitle title="Web form" />
      <ListCard separatorInset={0}>
        <MenuItem
          icon="web"
          tone="teal"
          title="Connect form"
          subtitle="Set it up and send a test lead"
          onPress={() => navigation.navigate(ROUTES.CONNECT_FORM)}
        />
        <View style={styles.fields}>
          <CopyField label="Intake address" value={intakeUrl} />
          <CopyField label="Secret" value={intakeSecret} isSecret />
        </View>
        <MenuItem
          icon="key-change"
          tone="amber"
          title="Replace the secret"
          subtitle={isOffline ? OFFLINE_REASON : 'If someone else may have it'}
          disabled={isOffline}
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      <ConfirmationDialog
        isOpen={isConfirming}
        title="Replace the secret?"
        message="The current secret stops working at once. Your website’s form won’t deliver leads until you give it the new one."
        confirmLabel="Replace"
        isDestructive
        isLoading={rotation.isLoading}
        error={rotation.error && getErrorMessage(rotation.error)}
        onConfirm={confirmRotation}
        onClose={closeDialog}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing[12], padding: PANEL_PADDING },
});
