export { useDebouncedValue } from './useDebouncedValue';
export { useIsCompactLayout } from './useIsCompactLayout';
export { useIsLive } from './useIsLive';
export { OFFLINE_REASON, useIsOffline } from './useIsOffline';
export { useMutationFeedback } from './useMutationFeedback';
export { useNow } from './useNow';
export { useOpenUrl } from './useOpenUrl';
export { useRefreshControl } from './useRefreshControl';
export { useSyncedForm } from './useSyncedForm';
