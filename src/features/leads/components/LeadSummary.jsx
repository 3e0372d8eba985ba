import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import { Avatar, ScoreRing, spacing, Typography } from '../../../design-system';
import { useIsCompactLayout } from '../../../hooks';
import { joinDetails } from '../../../utils/format';
import { SOURCE_LABELS } from '../../../utils/leadSources';
import { getContactName } from '../../../utils/names';
import { formatPhone } from '../../../utils/phone';

export function LeadSummary({ lead }) {
  const { country } = useOrganisation();
  const isCompact = useIsCompactLayout();
  const details = [lead.name && formatPhone(lead.phone, country), SOURCE_LABELS[lead.source]];

  return (
    <View style={styles.summary}>
      {!isCompact && <Avatar name={lead.name} size={60} />}
      <View style={styles.text}>
        <Typography role="heading" variant="headlineMedium" numberOfLines={3} selectable>
          {getContactName(lead, country)}
        </Typography>
        <Typography variant="bodySmall" color="textSecondary" selectable>
          {joinDetails(...details)}
        </Typography>
        {lead.email && (
          <Typography variant="bodySmall" color="textSecondary" selectable>
            {lead.email}
          </Typography>
        )}
      </View>
      <ScoreRing score={lead.score} size={56} />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingVertical: spacing[4],
  },
  text: { flex: 1 },
});
