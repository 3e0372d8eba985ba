import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  Card,
  Icon,
  joinLabelParts,
  PANEL_PADDING,
  Separator,
  spacing,
  StatusBadge,
  Typography,
  useIsLargeText,
} from '../../../design-system';
import { formatPhone } from '../../../utils/phone';
import { describeFiles, describeVoice } from '../presentation';
import { AgentAvatar } from './AgentAvatar';

export function AgentItem({ agent, onPress }) {
  const { country } = useOrganisation();
  const isLargeText = useIsLargeText();
  const status = agent.active ? 'Active' : 'Inactive';
  const phone = agent.phoneNumber ? formatPhone(agent.phoneNumber, country) : 'No phone number';
  const files = describeFiles(agent);
  const hasUnreadyFiles = agent.readyFileCount < agent.fileCount;
  const badge = <StatusBadge label={status} tone={agent.active ? 'green' : 'grey'} />;

  return (
    <Card
      isPadded={false}
      onPress={onPress}
      accessibilityLabel={joinLabelParts(agent.name, status, describeVoice(agent), phone, files)}
    >
      <View style={styles.identity}>
        <AgentAvatar variant={agent.active ? 'active' : 'inactive'} />
        <View style={styles.text}>
          <Typography variant="titleMedium" numberOfLines={2}>
            {agent.name}
          </Typography>
          <Typography variant="bodySmall" color="textSecondary" numberOfLines={1}>
            {describeVoice(agent)}
          </Typography>
          {isLargeText && <View style={styles.badgeRow}>{badge}</View>}
        </View>
        {!isLargeText && badge}
      </View>
      <Separator />
      <View style={styles.facts}>
        <Fact icon="phone-outline" label={phone} isWarning={!agent.phoneNumber} />
        <Fact icon="file-document-outline" label={files} isWarning={hasUnreadyFiles} />
      </View>
    </Card>
  );
}

function Fact({ icon, label, isWarning }) {
  const tone = isWarning ? 'amber' : undefined;
  return (
    <View style={styles.fact}>
      <Icon name={isWarning ? 'alert-outline' : icon} size={16} color="textTertiary" tone={tone} />
      <Typography variant="bodySmall" color="textSecondary" tone={tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    padding: PANEL_PADDING,
  },
  text: { flex: 1 },
  badgeRow: { flexDirection: 'row', paddingTop: spacing[4] },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing[12],
    rowGap: spacing[4],
    paddingHorizontal: PANEL_PADDING,
    paddingVertical: spacing[12],
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
