import { ChipRow, FilterChip } from '../../../../design-system';
import { NO_FILTERS, QUICK_FILTERS } from '../../filters';

/** The `removableFilters`, then the other quick toggles. `onChange` takes only the changed filters. */
export function CallFilterChips({ filters, removableFilters, onChange }) {
  const quickFilters = QUICK_FILTERS.filter(
    ({ key, value }) => removableFilters.length === 0 || filters[key] !== value,
  );

  return (
    <ChipRow>
      {removableFilters.map(({ key, label }) => (
        <FilterChip key={key} label={label} onRemove={() => onChange({ [key]: undefined })} />
      ))}
      {removableFilters.length === 0 && (
        <FilterChip
          label="All"
          isSelected={Object.keys(filters).length === 0}
          onPress={() => onChange(NO_FILTERS)}
        />
      )}
      {quickFilters.map(({ key, value, label }) => (
        <FilterChip
          key={value}
          label={label}
          isSelected={filters[key] === value}
          onPress={() => onChange({ [key]: filters[key] === value ? undefined : value })}
        />
      ))}
    </ChipRow>
  );
}
