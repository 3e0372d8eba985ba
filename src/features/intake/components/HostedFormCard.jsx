import { StyleSheet, View } from 'react-native';
import {
  Card,
  CopyField,
  GradientFill,
  MenuItem,
  PANEL_PADDING,
  Separator,
  spacing,
  Typography,
} from '../../../design-system';
import { useOpenUrl } from '../../../hooks';

export function HostedFormCard({ connection }) {
  const openUrl = useOpenUrl();

  return (
    <Card isPadded={false}>
      <View style={styles.heading}>
        <GradientFill />
        <Typography role="heading" variant="headlineMedium" color="onPrimary">
          Your form is ready
        </Typography>
        <Typography variant="bodySmall" color="onGradientSecondary">
          Share the link or embed it in your site. It asks for consent for you.
        </Typography>
      </View>
      <View style={styles.fields}>
        <CopyField label="Form link" value={connection.hostedFormUrl} />
        <CopyField label="Embed code" value={connection.embedCode} />
      </View>
      <Separator />
      <MenuItem
        icon="open-in-new"
        title="Open the form"
        onPress={() => openUrl(connection.hostedFormUrl)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing[4], padding: PANEL_PADDING, paddingVertical: spacing[16] },
  fields: { gap: spacing[12], padding: PANEL_PADDING },
});
