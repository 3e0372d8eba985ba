import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { getListRows } from '../../../../api';
import { useRole, useTimeZone } from '../../../../app/sessionHooks';
import { PagedList } from '../../../../components';
import { EmptyView, SectionTitle, SkeletonList, spacing } from '../../../../design-system';
import { useIsOffline } from '../../../../hooks';
import { useOpenTab } from '../../../../navigation/hooks';
import { ROLES, ROUTES } from '../../../../navigation/routes';
import { buildListItems } from '../../listItems';
import { CallItem } from './CallItem';
import { LiveCallCard } from './LiveCallCard';

const getItemType = (item) => item.type;

/** The rows of `query` by day, under the calls of `liveQuery`. Other props go to `PagedList`. */
export function CallList({ query, liveQuery, ...listProps }) {
  const navigation = useNavigation();
  const timeZone = useTimeZone();
  // Offline, a cached live call may have ended long ago.
  const liveData = useIsOffline() ? undefined : liveQuery.currentData;

  const buildItems = useCallback(
    (endedCalls) => buildListItems({ liveCalls: getListRows(liveData), endedCalls, timeZone }),
    [liveData, timeZone],
  );

  const openCall = useCallback(
    ({ id, isLive }) =>
      navigation.navigate(isLive ? ROUTES.LIVE_CALL : ROUTES.CALL_DETAIL, { callId: id }),
    [navigation],
  );

  const renderItem = ({ item: { type, id: _id, ...item } }) => {
    if (type === 'heading') {
      return <SectionTitle {...item} style={styles.heading} />;
    }
    const Row = type === 'live' ? LiveCallCard : CallItem;
    return <Row {...item} onOpen={openCall} />;
  };

  return (
    <PagedList
      query={query}
      buildItems={buildItems}
      renderItem={renderItem}
      getItemType={getItemType}
      ItemSeparatorComponent={null}
      skeleton={<SkeletonList variant="grouped" rowCount={8} style={styles.skeleton} />}
      emptyView={<NoCallsView />}
      {...listProps}
    />
  );
}

function NoCallsView() {
  const openTab = useOpenTab();
  const isRep = useRole() === ROLES.REP;
  return (
    <EmptyView
      icon="phone-outline"
      title="No calls yet"
      message={
        isRep
          ? 'Calls transferred to you appear here.'
          : 'Every call your agent makes or answers appears here, with its recording and transcript.'
      }
      actionLabel="Open leads"
      onAction={() => openTab(ROUTES.LEADS)}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 14, paddingBottom: spacing[8] },
  skeleton: { paddingTop: spacing[8] },
});
