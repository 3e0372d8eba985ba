import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../tokens/geometry';
import { Button } from '../actions/Button';
import { ButtonRow } from '../actions/ButtonRow';
import { FilterChip } from '../input/FilterChip';
import { Typography } from '../structure/Typography';
import { BottomSheet } from './BottomSheet';

/**
 * A sheet with at most one choice per group. Choices take effect on "Apply".
 *
 * @param {object} props
 * @param {{key: string, title: string, options: {value: unknown, label: string}[]}[]} props.groups
 * @param {Record<string, unknown>} props.value The applied value by group key; undefined for none.
 */
export function FilterModal({ isOpen, ...sheetProps }) {
  return isOpen ? <FilterSheet {...sheetProps} /> : null;
}

function FilterSheet({ onClose, groups, value, onApply }) {
  const [filters, setFilters] = useState(value);

  function applyFilters(nextFilters) {
    onClose();
    onApply(nextFilters);
  }

  function toggleOption(groupKey, optionValue) {
    setFilters({
      ...filters,
      [groupKey]: filters[groupKey] === optionValue ? undefined : optionValue,
    });
  }

  function clearFilters() {
    applyFilters({ ...filters, ...Object.fromEntries(groups.map(({ key }) => [key, undefined])) });
  }

  const footer = (
    <ButtonRow>
      <Button variant="tonal" label="Clear" onPress={clearFilters} />
      <Button label="Apply" onPress={() => applyFilters(filters)} />
    </ButtonRow>
  );

  return (
    <BottomSheet isOpen onClose={onClose} title="Filters" footer={footer}>
      {groups.map((group) => (
        <View key={group.key} style={styles.group}>
          <Typography role="heading" variant="labelMedium" color="textSecondary">
            {group.title}
          </Typography>
          <View style={styles.chips}>
            {group.options.map((option) => (
              <FilterChip
                key={String(option.value)}
                label={option.label}
                isSelected={filters[group.key] === option.value}
                onPress={() => toggleOption(group.key, option.value)}
              />
            ))}
          </View>
        </View>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing[8] },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
});
