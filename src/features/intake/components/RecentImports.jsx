import { useNavigation } from '@react-navigation/native';
import { useTimeZone } from '../../../app/sessionHooks';
import { IconTile, ListCard, MENU_ITEM_INSET, SectionTitle } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { formatDay } from '../../../utils/dates';
import { formatCount } from '../../../utils/format';
import { useListImportsQuery } from '../api';
import { IMPORT_STATUS_BADGES } from '../presentation';
import { DetailRow } from './DetailRow';

const RECENT_IMPORT_COUNT = 5;

/** Renders `fallback` until there is an import to return to. */
export function RecentImports({ fallback }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  const { data } = useListImportsQuery({ limit: RECENT_IMPORT_COUNT });

  if (!data?.results.length) {
    return fallback;
  }
  return (
    <>
      <SectionTitle title="Recent imports" detail="Last 7 days" />
      <ListCard separatorInset={MENU_ITEM_INSET}>
        {data.results.map(({ id, fileName, status, createdAt, createdCount }) => (
          <DetailRow
            key={id}
            leading={<IconTile icon="file-table-outline" />}
            title={fileName}
            subtitle={`${formatDay(createdAt, timeZone)} · ${formatCount(createdCount, 'new lead')}`}
            badge={IMPORT_STATUS_BADGES[status]}
            onPress={() => navigation.push(ROUTES.IMPORT_LEADS, { importId: id })}
          />
        ))}
      </ListCard>
    </>
  );
}
