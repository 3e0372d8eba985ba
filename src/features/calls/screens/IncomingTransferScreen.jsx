import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../../api';
import { useMember, useOrganisation } from '../../../app/sessionHooks';
import { Screen } from '../../../components';
import {
  Button,
  ButtonRow,
  InlineAlert,
  PANEL_GAP,
  ScreenScrollView,
  SkeletonList,
  StickyFooter,
  Typography,
  useHaptics,
} from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROUTES } from '../../../navigation/routes';
import { joinDetails } from '../../../utils/format';
import { SOURCE_LABELS } from '../../../utils/leadSources';
import { ReasonCard, TransferBriefing } from '../components/transfer/TransferBriefing';
import { TransferHeader } from '../components/transfer/TransferHeader';
import { useCall } from '../hooks/useCall';
import { getCallerName, getSecondaryPhone } from '../presentation';
import { getTransferState } from '../transferState';

export function IncomingTransferScreen({ navigation, route }) {
  const { callId, callerName = '', reason } = route.params;
  const { country } = useOrganisation();
  const haptics = useHaptics();
  const isOffline = useIsOffline();
  const { query, call, isRefused } = useCall(callId);
  const state = getTransferState({ call, isGone: isRefused, memberId: useMember().id });
  const close = () => navigation.goBack();

  useEffect(() => {
    haptics.triggerNotification('warning');
  }, [haptics]);

  function renderContent() {
    if (isRefused) {
      return (
        <ReasonCard heading="What happened" reason="The call didn’t reach you">
          <Typography color="textSecondary">
            It wasn’t accepted in time, or the caller hung up. A caller who stayed on the line is
            offered a meeting.
          </Typography>
        </ReasonCard>
      );
    }
    if (call?.answers) {
      return <TransferBriefing call={call} />;
    }
    return (
      <>
        {reason ? <ReasonCard heading="Why this is coming to you" reason={reason} /> : null}
        {isOffline && (
          <InlineAlert
            icon="cloud-off-outline"
            message="Connect to load the key points and answers."
          />
        )}
        {!isOffline && query.error && (
          <InlineAlert
            title="The details didn’t load"
            message={getErrorMessage(query.error)}
            actionLabel="Try again"
            onAction={query.refetch}
          />
        )}
        {!isOffline && !query.error && <SkeletonList variant="grouped" rowCount={3} />}
      </>
    );
  }

  const header = (
    <View style={isOffline && styles.headerAboveBanner}>
      <TransferHeader
        name={call ? getCallerName(call, country) : callerName}
        details={
          call && joinDetails(getSecondaryPhone(call, country), SOURCE_LABELS[call.lead?.source])
        }
        state={state}
        onClose={close}
      />
    </View>
  );

  const footer = (
    <StickyFooter>
      <ButtonRow>
        {call?.canOpen && (
          <Button
            variant="tonal"
            label={call.isLive ? 'Read transcript' : 'Open call'}
            onPress={() =>
              navigation.navigate(call.isLive ? ROUTES.LIVE_CALL : ROUTES.CALL_DETAIL, { callId })
            }
          />
        )}
        <Button label="Got it" onPress={close} />
      </ButtonRow>
    </StickyFooter>
  );

  return (
    <Screen header={header} footer={footer} query={query}>
      <ScreenScrollView contentContainerStyle={styles.content}>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerAboveBanner: { marginBottom: PANEL_GAP },
  content: { paddingTop: PANEL_GAP },
});
