export { useDebouncedValue } from './useDebouncedValue';
export { useIsCompactLayout } from './useIsCompactLayout';
export { useIsLive } from './useIsLive';
export { OFFLINE_REASON, useIsOffline } from './useIsOffline';
export { useMutationFeedback } from './useMutationFeedback';
export { useNow } from './useNow';
export { useRefreshControl } from './useRefreshControl';
