import { useEffect } from 'react';
import { isAccessRefused, useCachedListRow } from '../../../api';
import { useServices } from '../../../app/services';
import { useGetCallQuery } from '../api';

/**
 * Returns `{ query, call, isRefused }`. Until the query has data, `call` is the cached list row,
 * which has no `lines`. It is undefined when the server refuses the call.
 */
export function useCall(callId) {
  const { audioCache } = useServices();
  const query = useGetCallQuery({ callId });
  const listRow = useCachedListRow('listCallPages', callId);
  const isRefused = isAccessRefused(query.error);

  useEffect(() => {
    if (isRefused) {
      audioCache.remove(callId);
    }
  }, [audioCache, callId, isRefused]);

  return { query, isRefused, call: isRefused ? undefined : (query.currentData ?? listRow) };
}
