import { useNavigation } from '@react-navigation/native';
import { getErrorMessage, getListRows } from '../../../api';
import { useOrganisation } from '../../../app/sessionHooks';
import {
  Button,
  IconTile,
  InlineAlert,
  ListCard,
  MENU_ITEM_INSET,
  MenuItem,
  SectionTitle,
  SkeletonList,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import { formatDayAndTime } from '../../../utils/dates';
import { getContactName } from '../../../utils/names';
import { getDeliveryBadge, getDeliveryNote } from '../presentation';
import { DetailRow } from './DetailRow';

function DeliveryItem({ delivery }) {
  const navigation = useNavigation();
  const { country, timezone } = useOrganisation();
  const { lead, toolName } = delivery;
  const badge = getDeliveryBadge(delivery);
  const time = formatDayAndTime(delivery.createdAt, timezone);
  const isRefused = delivery.result === 'refused';
  const leadTitle = lead ? getContactName(lead, country) : 'Deleted lead';

  return (
    <DetailRow
      leading={<IconTile icon={badge.icon} tone={badge.tone} />}
      title={isRefused ? toolName : leadTitle}
      subtitle={isRefused ? time : `${toolName} · ${time}`}
      badge={badge}
      note={getDeliveryNote(delivery)}
      onPress={
        lead ? () => navigation.navigate(ROUTES.LEAD_DETAIL, { leadId: lead.id }) : undefined
      }
    />
  );
}

function DeliveryRows({ query }) {
  const isOffline = useIsOffline();
  const deliveries = getListRows(query.data);

  if (!query.data && isOffline) {
    return <InlineAlert icon="cloud-off-outline" message="Connect to load deliveries." />;
  }
  if (!query.data && query.error) {
    return (
      <InlineAlert
        tone="red"
        title="Deliveries didn’t load"
        message={getErrorMessage(query.error)}
        actionLabel="Try again"
        onAction={() => query.refetch()}
      />
    );
  }
  if (!query.data) {
    return <SkeletonList rowCount={2} variant="grouped" />;
  }
  return (
    <ListCard separatorInset={MENU_ITEM_INSET}>
      {deliveries.length === 0 && (
        <MenuItem
          icon="tray-arrow-down"
          title="Nothing has arrived yet"
          subtitle="Each submission appears here, with the reason if it was refused."
        />
      )}
      {deliveries.map((delivery) => (
        <DeliveryItem key={delivery.id} delivery={delivery} />
      ))}
    </ListCard>
  );
}

export function DeliveryList({ query }) {
  const isOffline = useIsOffline();

  return (
    <>
      <SectionTitle title="Recent deliveries" detail="Last 30 days" />
      <DeliveryRows query={query} />
      {query.hasNextPage && (
        <Button
          variant="text"
          size="small"
          label="Show earlier deliveries"
          isLoading={query.isFetchingNextPage}
          disabled={isOffline}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}
