import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { getListRows } from '../../../api';
import { PagedList } from '../../../components';
import { Button, createThemedStyles, radii, spacing } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { useArrivalThreshold, useCallLead, useTogglePause } from '../hooks';
import { ConsentDialog } from './ConsentDialog';
import { LeadItem } from './LeadItem';
import { LeadsEmptyView } from './LeadsEmptyView';

/** Up to this scroll offset, the first row is in view. */
const TOP_OFFSET = spacing[40];

/** The rows of `query`. Mount it with a `key` per filter, so that a new list starts at its top. */
export function LeadList({ query, isFiltered, onClearFilters }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [isTopInView, setIsTopInView] = useState(true);
  const { callLead, consentDialogProps } = useCallLead();
  const [togglePause] = useTogglePause();
  const rows = useMemo(
    () => query.currentData && getListRows(query.currentData),
    [query.currentData],
  );
  const arrivalThreshold = useArrivalThreshold(rows, isTopInView);
  const isArrival = (lead) => Date.parse(lead.createdAt) > arrivalThreshold;
  useScrollToTop(listRef);

  const openLead = useCallback(
    (lead) => navigation.navigate(ROUTES.LEAD_DETAIL, { leadId: lead.id }),
    [navigation],
  );

  return (
    <View style={styles.container}>
      <PagedList
        ref={listRef}
        query={query}
        renderItem={({ item }) => (
          <LeadItem
            lead={item}
            isArrival={isArrival(item)}
            onOpen={openLead}
            onCall={callLead}
            onTogglePause={togglePause}
          />
        )}
        onScroll={({ nativeEvent }) => setIsTopInView(nativeEvent.contentOffset.y <= TOP_OFFSET)}
        emptyView={<LeadsEmptyView />}
        isFiltered={isFiltered}
        onClearFilters={onClearFilters}
      />
      {!isTopInView && rows?.length > 0 && isArrival(rows[0]) && (
        <Button
          size="small"
          icon="arrow-up"
          label="New leads"
          onPress={() => listRef.current.scrollToOffset({ offset: 0 })}
          style={styles.arrivalsButton}
        />
      )}
      <ConsentDialog {...consentDialogProps} />
    </View>
  );
}

const useStyles = createThemedStyles(({ elevation }) => ({
  container: { flex: 1 },
  arrivalsButton: {
    position: 'absolute',
    top: spacing[8],
    alignSelf: 'center',
    borderRadius: radii.full,
    ...elevation.level2,
  },
}));
