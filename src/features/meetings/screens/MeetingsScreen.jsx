import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRole, useTimeZone } from '../../../app/sessionHooks';
import { Screen } from '../../../components';
import { ChipRow, EmptyView, FilterChip, spacing, ToolbarButton } from '../../../design-system';
import { useNow } from '../../../hooks';
import { useOpenTab } from '../../../navigation/hooks';
import { ROLES, ROUTES } from '../../../navigation/routes';
import { DATE_RANGE_LABELS } from '../../../utils/dateRanges';
import { getDayKey } from '../../../utils/dates';
import { getTimeZoneName } from '../../../utils/timeZones';
import { useListTeamQuery } from '../../team/api';
import { MemberPicker } from '../../team/components/MemberPicker';
import { buildAgendaItems, buildBookingItems, formatDayKey } from '../agenda';
import { useListMeetingPagesInfiniteQuery } from '../api';
import { AgendaList } from '../components/AgendaList';
import { UnassignedMeetingsAlert } from '../components/UnassignedMeetingsAlert';
import { WeekNavigator } from '../components/WeekNavigator';
import { CLOCK_INTERVAL_MS } from '../presentation';

const NO_FILTERS = { repId: undefined, range: undefined, needsRep: undefined };

export function MeetingsScreen({ navigation, route }) {
  const { repId, range, needsRep } = route.params ?? {};
  const timeZone = useTimeZone();
  const now = useNow(CLOCK_INTERVAL_MS);
  const openTab = useOpenTab();
  const isManager = useRole() !== ROLES.REP;
  const [chosenDayKey, setChosenDayKey] = useState();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: team } = useListTeamQuery(undefined, { skip: !isManager });

  const todayKey = getDayKey(now, timeZone);
  const selectedKey = chosenDayKey ?? todayKey;
  const isAgenda = !range && !needsRep;
  // "today" keeps one cache entry from day to day, so the agenda opens offline the next morning.
  const fromDate = selectedKey === todayKey ? 'today' : selectedKey;
  const query = useListMeetingPagesInfiniteQuery(
    isAgenda ? { repId, fromDate } : { repId, range, needsRep },
  );

  const { hasNextPage } = query;
  const firstDayKey = isAgenda && query.currentData ? selectedKey : undefined;
  const buildItems = useCallback(
    (meetings) =>
      range
        ? buildBookingItems(meetings, { timeZone, now })
        : buildAgendaItems(meetings, { firstDayKey, hasNextPage, timeZone, now }),
    [range, firstDayKey, hasNextPage, now, timeZone],
  );

  const filterLabels = Object.entries({
    range: range && `Booked: ${DATE_RANGE_LABELS[range]}`,
    needsRep: needsRep && 'Needs a representative',
    repId: repId && (team?.find((member) => member.id === repId)?.name ?? 'One representative'),
  }).filter(([, label]) => label);

  const filterButton = isManager && (
    <ToolbarButton
      icon="tune-variant"
      label="Filter by representative"
      badgeCount={repId ? 1 : 0}
      onPress={() => setIsPickerOpen(true)}
    />
  );

  return (
    <Screen
      variant="large"
      title="Meetings"
      subtitle={`${formatDayKey(selectedKey, 'MMMM yyyy')} · ${getTimeZoneName(timeZone)}`}
      actions={filterButton}
      query={query}
    >
      {filterLabels.length > 0 && (
        <View style={styles.filters}>
          <ChipRow>
            {filterLabels.map(([name, label]) => (
              <FilterChip
                key={name}
                label={label}
                isSelected
                onRemove={() => navigation.setParams({ [name]: undefined })}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {isAgenda && isManager && (
        <UnassignedMeetingsAlert
          onPress={() => navigation.setParams({ ...NO_FILTERS, needsRep: 'true' })}
        />
      )}
      {isAgenda && (
        <WeekNavigator
          selectedKey={selectedKey}
          todayKey={todayKey}
          repId={repId}
          onSelect={(dayKey) => setChosenDayKey(dayKey === todayKey ? undefined : dayKey)}
        />
      )}
      <AgendaList
        key={JSON.stringify([fromDate, repId, range, needsRep])}
        query={query}
        buildItems={buildItems}
        isFiltered={filterLabels.length > 0}
        onClearFilters={() => navigation.setParams(NO_FILTERS)}
        emptyView={
          <EmptyView
            icon="calendar-blank-outline"
            title="No meetings booked"
            message={
              chosenDayKey
                ? `Nothing is booked from ${formatDayKey(chosenDayKey, 'MMMM d')} on.`
                : 'Your agent books them, or you can from a lead.'
            }
            actionLabel="Open leads"
            onAction={() => openTab(ROUTES.LEADS)}
          />
        }
      />
      {isPickerOpen && (
        <MemberPicker
          isOpen
          title="Show meetings with"
          noneLabel="Everyone"
          value={repId}
          onSelect={(member) => navigation.setParams({ repId: member?.id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingBottom: spacing[8] },
});
