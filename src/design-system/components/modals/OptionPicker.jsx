import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, spacing } from '../../tokens/geometry';
import { OptionItem } from '../input/OptionItem';
import { SearchInput } from '../input/SearchInput';
import { Typography } from '../structure/Typography';
import { BottomSheet, sheetStyles } from './BottomSheet';
import { SheetHeader, SheetModal } from './SheetModal';

const SEARCHABLE_SNAP_POINTS = ['100%'];

/**
 * A sheet for choosing one option. It closes after a choice.
 *
 * @param {object} props
 * @param {{value: unknown, label: string, description?: string, leading?: import('react').ReactNode, disabled?: boolean}[]} props.options
 * @param {boolean} [props.isSearchable] For long lists: adds a search field and lists `value` first.
 */
export function OptionPicker({
  isOpen,
  onClose,
  title,
  subtitle,
  options,
  value,
  onSelect,
  isSearchable = false,
  searchPlaceholder,
}) {
  function selectOption(option) {
    Keyboard.dismiss();
    onClose();
    onSelect(option.value);
  }

  function renderOption(option) {
    return (
      <OptionItem
        key={String(option.value)}
        label={option.label}
        description={option.description}
        leading={option.leading}
        disabled={option.disabled}
        isSelected={option.value === value}
        onPress={() => selectOption(option)}
        style={sheetStyles.row}
      />
    );
  }

  if (!isOpen) {
    return null;
  }
  if (isSearchable) {
    return (
      <SheetModal onClose={onClose} snapPoints={SEARCHABLE_SNAP_POINTS}>
        <SearchableOptions
          onClose={onClose}
          title={title}
          subtitle={subtitle}
          options={options}
          value={value}
          placeholder={searchPlaceholder}
          renderOption={renderOption}
        />
      </SheetModal>
    );
  }
  return (
    <BottomSheet isOpen onClose={onClose} title={title} subtitle={subtitle}>
      <View role="radiogroup" aria-label={title} style={sheetStyles.fullWidthRows}>
        {options.map(renderOption)}
      </View>
    </BottomSheet>
  );
}

function getMatchingOptions(options, query, selectedValue) {
  const normalizedQuery = query.trim().toLowerCase();
  const matches = options.filter(({ label, description = '' }) =>
    `${label} ${description}`.toLowerCase().includes(normalizedQuery),
  );
  return [
    ...matches.filter((option) => option.value === selectedValue),
    ...matches.filter((option) => option.value !== selectedValue),
  ];
}

function SearchableOptions({
  onClose,
  title,
  subtitle,
  options,
  value,
  placeholder,
  renderOption,
}) {
  const insets = useSafeAreaInsets();
  const [query, setQuery] = useState('');

  return (
    <View onAccessibilityEscape={onClose} style={styles.searchable}>
      <View style={styles.header}>
        <SheetHeader title={title} subtitle={subtitle} />
        <SearchInput value={query} onChangeText={setQuery} placeholder={placeholder} />
      </View>
      <BottomSheetFlatList
        data={getMatchingOptions(options, query, value)}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => renderOption(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        ListEmptyComponent={
          <Typography color="textSecondary" align="center" style={styles.empty}>
            No matches
          </Typography>
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  searchable: { flex: 1 },
  header: { gap: spacing[12], paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing[8] },
  empty: { padding: spacing[32] },
});
