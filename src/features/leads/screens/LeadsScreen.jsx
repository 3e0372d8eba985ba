import { useState } from 'react';
import { getListRows } from '../../../api';
import { useRole } from '../../../app/sessionHooks';
import { Screen } from '../../../components';
import { FilterModal, FloatingActionButton, ToolbarButton } from '../../../design-system';
import { useIsOffline } from '../../../hooks';
import { ROLES, ROUTES } from '../../../navigation/routes';
import { SOURCE_LABELS } from '../../../utils/leadSources';
import { ExportLeadsButton } from '../../intake/components/ExportLeadsButton';
import { useListTeamQuery } from '../../team/api';
import { useGetLeadCountsQuery, useListLeadPagesInfiniteQuery } from '../api';
import { LeadFilterBar } from '../components/LeadFilterBar';
import { LeadList } from '../components/LeadList';
import { useLeadFilters } from '../hooks';
import { describeLeadCounts, UNASSIGNED_LABEL } from '../presentation';

const SOURCE_GROUP = {
  key: 'source',
  title: 'Source',
  options: Object.entries(SOURCE_LABELS).map(([value, label]) => ({ value, label })),
};

function listOwnerOptions(team = []) {
  const members = team.filter((member) => member.status === 'active');
  return [
    { value: 'none', label: UNASSIGNED_LABEL },
    ...members.map(({ id, name }) => ({ value: id, label: name })),
  ];
}

export function LeadsScreen({ navigation, route }) {
  const isRep = useRole() === ROLES.REP;
  const isOffline = useIsOffline();
  const filterState = useLeadFilters(route.params);
  const { filters, countParams, listParams, isFiltered } = filterState;
  const query = useListLeadPagesInfiniteQuery(listParams);
  const countsQuery = useGetLeadCountsQuery(countParams);
  const { data: team } = useListTeamQuery(undefined, { skip: isRep });
  const [isFilterModalOpen, setIsFilterModalOpen] = useState(false);

  // The previous counts stay while the next ones load, so that the chips keep their width.
  const counts = countsQuery.error ? countsQuery.currentData : countsQuery.data;
  const isCountFiltered = Object.values(countParams).some(Boolean);
  const scope = isRep ? 'Assigned to you' : 'Whole team';
  const ownerOptions = listOwnerOptions(team);
  const ownerGroup = { key: 'ownerId', title: 'Owner', options: ownerOptions };
  const hasNoRows = Boolean(query.currentData) && getListRows(query.currentData).length === 0;
  const hasNoLeads = hasNoRows && !isFiltered && filterState.searchText === '';

  const actions = (
    <>
      <ExportLeadsButton filters={listParams} />
      <ToolbarButton
        icon="tune-variant"
        label="Filters"
        badgeCount={[filters.ownerId, filters.source].filter(Boolean).length}
        onPress={() => setIsFilterModalOpen(true)}
      />
    </>
  );

  return (
    <Screen
      variant="large"
      title="Leads"
      subtitle={counts ? describeLeadCounts(counts, isCountFiltered) : scope}
      actions={!hasNoLeads && actions}
      query={query}
    >
      {!hasNoLeads && (
        <LeadFilterBar filterState={filterState} counts={counts} ownerOptions={ownerOptions} />
      )}
      <LeadList
        key={JSON.stringify(listParams)}
        query={query}
        isFiltered={isFiltered}
        onClearFilters={filterState.clearFilters}
      />
      {!hasNoLeads && (
        <FloatingActionButton
          label="Add lead"
          disabled={isOffline}
          onPress={() => navigation.navigate(ROUTES.ADD_LEAD)}
        />
      )}
      <FilterModal
        isOpen={isFilterModalOpen}
        onClose={() => setIsFilterModalOpen(false)}
        groups={isRep ? [SOURCE_GROUP] : [SOURCE_GROUP, ownerGroup]}
        value={filters}
        onApply={filterState.changeFilters}
      />
    </Screen>
  );
}
