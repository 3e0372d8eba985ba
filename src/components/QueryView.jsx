import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { refetchActiveQueries } from '../api';
import { CLIENT_ERROR_CODES, getErrorMessage } from '../api/errors';
import {
  AccessDeniedView,
  ErrorView,
  InlineAlert,
  NotFoundView,
  OfflineView,
  SCREEN_MARGIN,
  SkeletonList,
  spacing,
} from '../design-system';
import { useIsOffline } from '../hooks/useIsOffline';

/**
 * Renders `children(data)` once `query` has data, and otherwise the state that applies: loading,
 * error, offline, no permission or deleted.
 *
 * @param {object} props
 * @param {object} props.query The result of an RTK Query hook.
 * @param {unknown} [props.fallbackData] Shown until `query` has data, such as a cached list row.
 * @param {import('react').ReactNode} [props.skeleton] Placeholders shaped like the content.
 * @param {string} [props.notFoundTitle]
 * @param {string} [props.notFoundMessage]
 */
export function QueryView({
  query,
  fallbackData,
  skeleton = <SkeletonList />,
  notFoundTitle = 'This is no longer here',
  notFoundMessage = 'It was deleted, or you no longer have access to it.',
  children,
}) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { error } = query;
  const data = query.currentData ?? fallbackData;
  const isDisconnected = isOffline || error?.code === CLIENT_ERROR_CODES.UNREACHABLE;
  const goBack = () => navigation.goBack();
  // The screen's other queries, such as its counts, usually failed for the same reason.
  const refetch = () => {
    dispatch(refetchActiveQueries());
    query.refetch();
  };

  if (error?.status === 403) {
    return <AccessDeniedView message={getErrorMessage(error)} onBack={goBack} />;
  }
  if (error?.status === 404) {
    return <NotFoundView title={notFoundTitle} message={notFoundMessage} onBack={goBack} />;
  }
  if (data !== undefined) {
    return (
      <>
        {error && !isDisconnected && (
          <View style={styles.alert}>
            <InlineAlert
              title="This may be out of date"
              message={getErrorMessage(error)}
              actionLabel="Try again"
              onAction={refetch}
            />
          </View>
        )}
        {children(data)}
      </>
    );
  }
  if (isDisconnected) {
    return <OfflineView onRetry={refetch} />;
  }
  if (error) {
    return (
      <ErrorView message={getErrorMessage(error)} onRetry={refetch} isRetrying={query.isFetching} />
    );
  }
  return <View style={styles.skeleton}>{skeleton}</View>;
}

const styles = StyleSheet.create({
  alert: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: spacing[8] },
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
});
