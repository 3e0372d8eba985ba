import { useOrganisation } from '../../../app/sessionHooks';
import { Avatar, IconTile, ListCard, MENU_ITEM_INSET, SectionTitle } from '../../../design-system';
import { joinDetails } from '../../../utils/format';
import { formatPhone } from '../../../utils/phone';
import { DetailRow } from './DetailRow';

const PREVIEW_ROW_COUNT = 3;
const SKIPPED_BADGE = { label: 'Skipped', tone: 'amber' };
const DO_NOT_CALL_BADGE = { label: 'Do not call', tone: 'red' };

/** The first rows of the file as the leads that they will become. */
export function PreviewRows({ rows }) {
  const { country } = useOrganisation();

  const renderRow = ({ rowNumber, name, phone, email, isDoNotCall, problem }) => {
    const details = joinDetails(phone && formatPhone(phone, country), email);
    const flagBadge = isDoNotCall ? DO_NOT_CALL_BADGE : undefined;
    return (
      <DetailRow
        key={rowNumber}
        leading={
          name ? <Avatar name={name} size={36} /> : <IconTile icon="account-outline" isRound />
        }
        title={name || 'No name'}
        subtitle={details || `Row ${rowNumber}`}
        badge={problem ? SKIPPED_BADGE : flagBadge}
        note={problem ? { text: problem, tone: 'amber' } : undefined}
      />
    );
  };

  return (
    <>
      <SectionTitle title="First rows" />
      <ListCard separatorInset={MENU_ITEM_INSET}>
        {rows.slice(0, PREVIEW_ROW_COUNT).map(renderRow)}
      </ListCard>
    </>
  );
}
