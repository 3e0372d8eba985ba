import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getListRows } from '../../../api';
import { useRole } from '../../../app/sessionHooks';
import { PagedList, Screen } from '../../../components';
import {
  Button,
  EmptyView,
  SCREEN_MARGIN,
  SearchInput,
  spacing,
  StickyFooter,
} from '../../../design-system';
import { OFFLINE_REASON, useDebouncedValue, useIsOffline } from '../../../hooks';
import { ROLES } from '../../../navigation/routes';
import { useListDoNotCallPagesInfiniteQuery } from '../api';
import { AddNumberSheet } from '../components/AddNumberSheet';
import { DoNotCallItem } from '../components/DoNotCallItem';
import { RemoveNumberSheet } from '../components/RemoveNumberSheet';

export function DoNotCallScreen({ route }) {
  const isOffline = useIsOffline();
  const isAdmin = useRole() === ROLES.ADMIN;
  const [searchText, setSearchText] = useState(route.params?.search ?? '');
  const search = useDebouncedValue(searchText.trim());
  const query = useListDoNotCallPagesInfiniteQuery({ search });
  const [isAdding, setIsAdding] = useState(false);
  const [entryToRemove, setEntryToRemove] = useState(null);
  const hasSearchField = Boolean(searchText || search) || getListRows(query.data).length > 0;

  const roleNote = isAdmin ? undefined : 'Only an administrator can remove a number.';
  const footer = (
    <StickyFooter note={isOffline ? OFFLINE_REASON : roleNote}>
      <Button
        icon="plus"
        label="Add number"
        disabled={isOffline}
        onPress={() => setIsAdding(true)}
      />
    </StickyFooter>
  );

  return (
    <Screen
      title="Do-not-call list"
      subtitle="Never called or texted"
      footer={footer}
      query={query}
    >
      {hasSearchField && (
        <View style={styles.search}>
          <SearchInput
            value={searchText}
            onChangeText={setSearchText}
            placeholder="Search numbers"
          />
        </View>
      )}
      <PagedList
        key={search}
        query={query}
        renderItem={({ item }) => (
          <DoNotCallItem entry={item} onRemove={isAdmin ? setEntryToRemove : undefined} />
        )}
        isFiltered={search !== ''}
        onClearFilters={() => setSearchText('')}
        emptyView={
          <EmptyView
            icon="phone-cancel-outline"
            title="Nobody has opted out"
            message="When someone asks your agent to stop calling, their number is added here at once."
          />
        }
      />
      {isAdding && <AddNumberSheet onClose={() => setIsAdding(false)} />}
      {entryToRemove && (
        <RemoveNumberSheet entry={entryToRemove} onClose={() => setEntryToRemove(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN, paddingTop: spacing[4], paddingBottom: spacing[12] },
});
