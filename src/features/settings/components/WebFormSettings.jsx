import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import { MutationDialog } from '../../../components';
import {
  CopyField,
  ListCard,
  MenuItem,
  PANEL_PADDING,
  SectionTitle,
  spacing,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import { useRotateIntakeSecretMutation } from '../api';

export function WebFormSettings() {
  const navigation = useNavigation();
  const { intakeUrl, intakeSecret } = useOrganisation();
  const isOffline = useIsOffline();
  const [rotateSecret] = useRotateIntakeSecretMutation();
  const [isConfirming, setIsConfirming] = useState(false);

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
      <MutationDialog
        isOpen={isConfirming}
        title="Replace the secret?"
        message="The current secret stops working at once. Your website’s form won’t deliver leads until you give it the new one."
        confirmLabel="Replace"
        isDestructive
        onConfirm={() => rotateSecret()}
        successMessage="Secret replaced. Copy it into your form."
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing[12], padding: PANEL_PADDING },
});
