import { useMemo, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { getListRows } from '../api/cursorList';
import {
  FLOATING_BUTTON_CLEARANCE,
  NoMatchesView,
  SCREEN_MARGIN,
  spacing,
  useTheme,
} from '../design-system';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { QueryView } from './QueryView';
import { StaggeredEntry } from './StaggeredEntry';
import { VirtualList } from './VirtualList';

const getItemId = (item) => item.id;

function RowGap() {
  return <View style={styles.rowGap} />;
}

function NextPageIndicator() {
  const { tones } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel="Loading more"
      color={tones.violet.graphic}
      style={styles.nextPageIndicator}
    />
  );
}

/**
 * A VirtualList over a cursor list query, with paging, pull to refresh and the states of
 * `QueryView`. Other props, `ref` included, go to the VirtualList.
 *
 * @param {object} props
 * @param {object} props.query The result of a `buildCursorListQuery` hook.
 * @param {(rows: object[]) => object[]} [props.buildItems] A stable function that maps the rows to
 *   list items, for example to insert day headings. Each item needs an `id`.
 * @param {import('react').ReactNode} props.emptyView Shown when there are no rows and no filters.
 * @param {boolean} [props.isFiltered] Shows "No matches" in place of `emptyView`.
 * @param {() => void} [props.onClearFilters]
 * @param {import('react').ReactNode} [props.skeleton]
 */
export function PagedList({
  query,
  buildItems,
  renderItem,
  emptyView,
  isFiltered = false,
  onClearFilters,
  skeleton,
  ...listProps
}) {
  const refreshControl = useRefreshControl(query);
  // While a new search or filter loads, the previous rows stay in place of a skeleton.
  const previousData = !query.error && query.data?.pages[0].results.length ? query.data : undefined;
  const data = query.currentData ?? previousData;
  const items = useMemo(() => {
    const rows = getListRows(data);
    return buildItems ? buildItems(rows) : rows;
  }, [buildItems, data]);

  // Rows fade in after the skeleton; cached rows paint at once.
  const [hasShownSkeleton] = useState(data === undefined);
  const renderRow = (info) => (
    <StaggeredEntry index={info.index} isEnabled={hasShownSkeleton}>
      {renderItem(info)}
    </StaggeredEntry>
  );

  const loadNextPage = async () => {
    // A page request would join a running refetch instead of loading its page.
    if (query.isFetching && !query.isFetchingNextPage) {
      await query.refetch();
    }
    query.fetchNextPage();
  };

  const renderList = () => {
    if (items.length === 0) {
      return isFiltered ? <NoMatchesView onClear={onClearFilters} /> : emptyView;
    }
    return (
      <VirtualList
        data={items}
        keyExtractor={getItemId}
        renderItem={renderRow}
        contentContainerStyle={styles.content}
        ItemSeparatorComponent={RowGap}
        ListFooterComponent={query.isFetchingNextPage ? NextPageIndicator : null}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ autoscrollToTopThreshold: spacing[40] }}
        onEndReached={query.hasNextPage ? loadNextPage : undefined}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        {...listProps}
      />
    );
  };

  return (
    <QueryView query={query} fallbackData={previousData} skeleton={skeleton}>
      {renderList}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  rowGap: { height: spacing[8] },
  nextPageIndicator: { padding: spacing[16] },
});
