import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useRole } from '../../../app/sessionHooks';
import { Screen } from '../../../components';
import {
  FilterModal,
  SCREEN_MARGIN,
  SearchInput,
  spacing,
  ToolbarButton,
} from '../../../design-system';
import { useDebouncedValue, useRefreshControl } from '../../../hooks';
import { ROLES } from '../../../navigation/routes';
import { DATE_RANGE_LABELS } from '../../../utils/dateRanges';
import { formatNumber } from '../../../utils/format';
import { useListAgentsQuery } from '../../agents/api';
import { useGetCallTotalsQuery, useListCallPagesInfiniteQuery } from '../api';
import { CallFilterChips } from '../components/list/CallFilterChips';
import { CallList } from '../components/list/CallList';
import { getFilters, listFilterGroups, listRemovableFilters, NO_FILTERS } from '../filters';

const MAX_SEARCH_LENGTH = 100;

function describeTotals(totals) {
  return totals
    ? `${formatNumber(totals.callCount)} today · ${formatNumber(totals.answeredCount)} answered`
    : 'Recordings and transcripts';
}

export function CallsScreen({ navigation, route }) {
  const isRep = useRole() === ROLES.REP;
  // A route param, so that a dashboard counter, which replaces the params, also ends the search.
  const isSearchOpen = Boolean(route.params?.isSearchOpen);
  const [searchText, setSearchText] = useState('');
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const search = useDebouncedValue(isSearchOpen ? searchText.trim() : '');
  const filters = getFilters(route.params);

  const query = useListCallPagesInfiniteQuery({ ...filters, search, live: false });
  const liveQuery = useListCallPagesInfiniteQuery({ ...filters, search, live: true });
  const totalsQuery = useGetCallTotalsQuery();
  const agentsQuery = useListAgentsQuery({}, { skip: isRep });
  const refreshControl = useRefreshControl(query, liveQuery, totalsQuery);
  const agents = agentsQuery.data?.results ?? [];
  const removableFilters = listRemovableFilters(filters, agents);
  const changeFilters = (changes) => navigation.setParams(changes);

  function toggleSearch() {
    navigation.setParams({ isSearchOpen: isSearchOpen ? undefined : 'true' });
    setSearchText('');
  }

  function clearFilters() {
    setSearchText('');
    changeFilters(NO_FILTERS);
  }

  const actions = (
    <>
      <ToolbarButton
        icon={isSearchOpen ? 'close' : 'magnify'}
        label={isSearchOpen ? 'Close search' : 'Search calls'}
        onPress={toggleSearch}
      />
      <ToolbarButton
        icon="tune-variant"
        label="Filters"
        badgeCount={removableFilters.length}
        onPress={() => setIsFilterSheetOpen(true)}
      />
    </>
  );

  return (
    <Screen
      variant="large"
      title="Calls"
      subtitle={DATE_RANGE_LABELS[filters.range] ?? describeTotals(totalsQuery.data)}
      actions={actions}
      query={query}
    >
      {isSearchOpen && (
        <SearchInput
          autoFocus
          placeholder="Search by name or number"
          maxLength={MAX_SEARCH_LENGTH}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
      )}
      <CallFilterChips
        filters={filters}
        removableFilters={removableFilters}
        onChange={changeFilters}
      />
      <CallList
        key={JSON.stringify([filters, search])}
        query={query}
        liveQuery={liveQuery}
        refreshControl={refreshControl}
        isFiltered={Boolean(search) || Object.keys(filters).length > 0}
        onClearFilters={clearFilters}
      />
      <FilterModal
        isOpen={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        groups={listFilterGroups(agents)}
        value={filters}
        onApply={changeFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SCREEN_MARGIN, marginVertical: spacing[4] },
});
