import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useMember, useOrganisation } from '../../../app/sessionHooks';
import { QueryView, Screen } from '../../../components';
import {
  Avatar,
  PressableScale,
  ScreenScrollView,
  SegmentedControl,
  spacing,
} from '../../../design-system';
import { useIsOffline, useNow, useRefreshControl } from '../../../hooks';
import { ROLES, ROUTES } from '../../../navigation/routes';
import { DATE_RANGE_LABELS } from '../../../utils/dateRanges';
import { useGetDashboardQuery } from '../api';
import { CounterGrid } from '../components/CounterGrid';
import { DailyCallsChart } from '../components/DailyCallsChart';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { FunnelBar } from '../components/FunnelBar';
import { LiveCallStrip } from '../components/LiveCallStrip';
import { NextMeetings } from '../components/NextMeetings';
import { ResponseTimeCard } from '../components/ResponseTimeCard';
import { SetupChecklist } from '../components/SetupChecklist';
import { TeamActivity } from '../components/TeamActivity';
import { TransferReadinessAlert } from '../components/TransferReadinessAlert';
import { getGreeting, isSetupPending } from '../presentation';

const RANGE_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: '7d', label: '7 days' },
  { value: '30d', label: '30 days' },
];

/** Past this offset the range control is out of view, so the header names the range. */
const SCROLLED_OFFSET = 120;

export function DashboardScreen({ navigation }) {
  const member = useMember();
  const organisation = useOrganisation();
  const isOffline = useIsOffline();
  const now = useNow(60_000);
  const [range, setRange] = useState('7d');
  const [isScrolled, setIsScrolled] = useState(false);
  const query = useGetDashboardQuery({ range });
  const refreshControl = useRefreshControl(query);
  const isRep = member.role === ROLES.REP;

  const profileButton = (
    <PressableScale aria-label="Settings" onPress={() => navigation.navigate(ROUTES.SETTINGS)}>
      <Avatar name={member.name} tone="violet" />
    </PressableScale>
  );

  const renderFigures = (dashboard) => (
    <>
      <CounterGrid dashboard={dashboard} />
      <DailyCallsChart days={dashboard.callsPerDay} isRep={isRep} />
      <FunnelBar funnel={dashboard.funnel} />
      {dashboard.counters.medianTimeToFirstCallSec !== null && (
        <ResponseTimeCard
          delaySec={dashboard.counters.medianTimeToFirstCallSec}
          previousDelaySec={dashboard.previousCounters.medianTimeToFirstCallSec}
        />
      )}
      <NextMeetings meetings={dashboard.nextMeetings} />
      {dashboard.teamActivity && <TeamActivity activities={dashboard.teamActivity} />}
    </>
  );

  // The previous range's figures stay while the next loads, but never stand in for a failed one.
  const isRangeUnavailable = (dashboard) => dashboard.range !== range && Boolean(query.error);

  const renderDashboard = (dashboard) => (
    <ScreenScrollView
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > SCROLLED_OFFSET)}
    >
      {isSetupPending(dashboard.checklist) && <SetupChecklist checklist={dashboard.checklist} />}
      {isRep && <TransferReadinessAlert />}
      {dashboard.latestLiveCall && !isOffline && (
        <LiveCallStrip call={dashboard.latestLiveCall} callCount={dashboard.liveCallCount} />
      )}
      <SegmentedControl
        accessibilityLabel="Period"
        options={RANGE_OPTIONS}
        value={range}
        onChange={setRange}
      />
      {isRangeUnavailable(dashboard) ? <QueryView query={query} /> : renderFigures(dashboard)}
    </ScreenScrollView>
  );

  return (
    <Screen
      variant="large"
      title={isScrolled ? 'Dashboard' : getGreeting(now, organisation.timezone)}
      subtitle={`${isScrolled ? DATE_RANGE_LABELS[range] : organisation.name} · ${isRep ? 'Your figures' : 'Whole team'}`}
      actions={profileButton}
      query={query}
    >
      {query.data && isRangeUnavailable(query.data) ? (
        renderDashboard(query.data)
      ) : (
        <QueryView query={query} fallbackData={query.data} skeleton={<DashboardSkeleton />}>
          {renderDashboard}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing[16] },
});
