import { StyleSheet, View } from 'react-native';
import { useOrganisation } from '../../../app/sessionHooks';
import { ChipRow, FilterChip, SCREEN_MARGIN, SearchInput, spacing } from '../../../design-system';
import { SOURCE_LABELS } from '../../../utils/leadSources';
import { describeRangeFilter, formatCappedNumber } from '../presentation';

/**
 * The search field, the applied filters, and a toggle per stage.
 *
 * @param {object} props
 * @param {object} props.filterState The result of `useLeadFilters`.
 * @param {object} [props.counts] The response of GET /leads/counts.
 * @param {{value: string, label: string}[]} props.ownerOptions
 */
export function LeadFilterBar({ filterState, counts, ownerOptions }) {
  const { stageLabels } = useOrganisation();
  const { filters, searchText, setSearchText, changeFilters } = filterState;
  const ownerLabel = ownerOptions.find((option) => option.value === filters.ownerId)?.label;
  const appliedFilters = [
    filters.range && {
      label: describeRangeFilter(filters, stageLabels),
      removal: { range: undefined, milestone: undefined },
    },
    filters.ownerId && { label: ownerLabel ?? 'One owner', removal: { ownerId: undefined } },
    filters.source && { label: SOURCE_LABELS[filters.source], removal: { source: undefined } },
  ].filter(Boolean);
  const formatChipCount = (count) => counts && formatCappedNumber(count, counts.limit);

  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchInput
          value={searchText}
          onChangeText={setSearchText}
          placeholder="Search name, phone or email"
        />
      </View>
      <ChipRow>
        <FilterChip
          label="All"
          count={formatChipCount(counts?.total)}
          isSelected={!filters.stage}
          onPress={() => changeFilters({ stage: undefined })}
        />
        {Object.entries(stageLabels).map(([stage, label]) => (
          <FilterChip
            key={stage}
            label={label}
            count={counts?.stages ? formatChipCount(counts.stages[stage]) : undefined}
            isSelected={filters.stage === stage}
            onPress={() => changeFilters({ stage: filters.stage === stage ? undefined : stage })}
          />
        ))}
      </ChipRow>
      {appliedFilters.length > 0 && (
        <ChipRow style={styles.appliedFilters}>
          {appliedFilters.map(({ label, removal }) => (
            <FilterChip key={label} label={label} onRemove={() => changeFilters(removal)} />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: 6 },
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing[4], paddingBottom: 6 },
  appliedFilters: { marginTop: -spacing[4] },
});
