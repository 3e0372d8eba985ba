import { StyleSheet } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  Card,
  IconTile,
  PANEL_PADDING,
  RowText,
  spacing,
  ToolbarButton,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { formatDate } from '../../../utils/dates';
import { formatPhone } from '../../../utils/phone';

const REASONS = {
  opted_out: { label: 'Asked not to be called', icon: 'hand-back-left-outline', tone: 'red' },
  wrong_number: { label: 'Wrong number', icon: 'phone-alert-outline', tone: 'amber' },
  manual: { label: 'Added by your team', icon: 'account-edit-outline', tone: 'grey' },
  import: { label: 'From an import', icon: 'file-import-outline', tone: 'blue' },
};

/** Without `onRemove`, the row has no remove button. */
export function DoNotCallItem({ entry, onRemove }) {
  const { country, timezone } = useOrganisation();
  const isOffline = useIsOffline();
  const { label, icon, tone } = REASONS[entry.reason];
  const reason =
    entry.reason === 'manual' && entry.addedBy ? `Added by ${entry.addedBy.name}` : label;
  const phone = formatPhone(entry.phone, country);

  return (
    <Card isPadded={false} style={styles.row}>
      <IconTile icon={icon} tone={tone} size={40} isRound />
      <RowText title={phone} subtitle={`${reason} · ${formatDate(entry.createdAt, timezone)}`} />
      {onRemove && (
        <ToolbarButton
          variant="plain"
          icon="close"
          label={`Remove ${phone}`}
          disabled={isOffline}
          onPress={() => onRemove(entry)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[12],
    paddingStart: PANEL_PADDING,
    paddingEnd: spacing[8],
    paddingVertical: spacing[12],
  },
});
