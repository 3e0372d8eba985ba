import { StyleSheet } from 'react-native';
import { useServices } from '../../../app/services';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  Card,
  CopyField,
  InfoPanel,
  SectionTitle,
  spacing,
  TextLink,
  Typography,
  useSnackbar,
} from '../../../design-system';

export function OwnFormSection({ consentWording }) {
  const { intakeUrl, intakeSecret } = useOrganisation();
  const { clipboard } = useServices();
  const showSnackbar = useSnackbar();

  const copyWording = async () => {
    await clipboard.copyText(consentWording);
    showSnackbar('Consent wording copied');
  };

  return (
    <>
      <SectionTitle title="Or use the form you have" />
      <Card style={styles.card}>
        <Typography variant="bodySmall" color="textSecondary">
          Works with Webflow, Typeform, Tally, Jotform, Framer, WordPress forms, Google Ads and
          Zapier. Only a phone number is required.
        </Typography>
        <CopyField
          label="Webhook address"
          value={`${intakeUrl}?secret=${intakeSecret}`}
          hint="Paste it into your form tool. It includes the secret, so keep it out of public pages."
          isSecret
        />
        <CopyField label="Intake address" value={intakeUrl} />
        <CopyField
          label="Secret"
          value={intakeSecret}
          hint="For tools that send it separately, as a key or an X-Intake-Secret header."
          isSecret
        />
      </Card>
      <InfoPanel
        tone="amber"
        icon="shield-check-outline"
        title="Your form must ask for consent"
        subtitle="Everyone it sends is called, unless its consent field says no. Use this wording:"
      >
        <Typography variant="bodySmall" selectable>
          “{consentWording}”
        </Typography>
        <TextLink label="Copy wording" tone="amber" onPress={copyWording} style={styles.link} />
      </InfoPanel>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[12] },
  link: { alignSelf: 'flex-start' },
});
