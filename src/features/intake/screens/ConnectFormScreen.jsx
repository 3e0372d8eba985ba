import { getErrorMessage, getListRows } from '../../../api';
import { QueryView, Screen } from '../../../components';
import {
  Button,
  InlineAlert,
  radii,
  ScreenScrollView,
  Skeleton,
  SkeletonGroup,
  spacing,
  StickyFooter,
  useSnackbar,
} from '../../../design-system';
import { OFFLINE_REASON, useIsOffline, useRefreshControl } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import {
  useGetFormConnectionQuery,
  useListDeliveryPagesInfiniteQuery,
  useSendTestLeadMutation,
} from '../api';
import { DeliveryList } from '../components/DeliveryList';
import { HostedFormCard } from '../components/HostedFormCard';
import { OwnFormSection } from '../components/OwnFormSection';

const SKELETON = (
  <SkeletonGroup style={{ gap: spacing[12] }}>
    <Skeleton height={300} radius={radii.panel} />
    <Skeleton width="55%" height={18} />
    <Skeleton height={300} radius={radii.panel} />
  </SkeletonGroup>
);

export function ConnectFormScreen({ navigation }) {
  const isOffline = useIsOffline();
  const showSnackbar = useSnackbar();
  const query = useGetFormConnectionQuery();
  const deliveriesQuery = useListDeliveryPagesInfiniteQuery({});
  const refreshControl = useRefreshControl(query, deliveriesQuery);
  const [sendTestLead, { isLoading: isSending }] = useSendTestLeadMutation();
  const [latestDelivery] = getListRows(deliveriesQuery.data);
  const isLatestRefused = latestDelivery?.result === 'refused' && latestDelivery.error !== 'spam';

  const submitTestLead = async () => {
    const { data: delivery, error } = await sendTestLead();
    if (error) {
      showSnackbar(getErrorMessage(error), { type: 'error' });
      return;
    }
    showSnackbar('Test lead arrived. It won’t be called.', {
      type: 'success',
      actionLabel: 'View',
      onAction: () => navigation.navigate(ROUTES.LEAD_DETAIL, { leadId: delivery.lead.id }),
    });
  };

  const footer = query.data && (
    <StickyFooter note={isOffline ? OFFLINE_REASON : undefined}>
      <Button
        icon="flask-outline"
        label="Send a test lead"
        isLoading={isSending}
        disabled={isOffline}
        onPress={submitTestLead}
      />
    </StickyFooter>
  );

  return (
    <Screen title="Connect form" footer={footer} query={query}>
      <QueryView query={query} skeleton={SKELETON}>
        {(connection) => (
          <ScreenScrollView refreshControl={refreshControl}>
            {isLatestRefused && (
              <InlineAlert
                title="The latest delivery was refused"
                message={latestDelivery.message}
              />
            )}
            <HostedFormCard connection={connection} />
            <OwnFormSection consentWording={connection.consentWording} />
            <DeliveryList query={deliveriesQuery} />
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}
