import { getListRows } from './cursorList';
import { isAccessRefused } from './errors';
import { api } from './generated/endpoints';
import { getChangeTags, TAGS } from './tags';

/** Returns the tags that the deletion of lead `leadId` makes stale. */
export const getLeadDeletionTags = (leadId) => [
  ...getChangeTags(TAGS.LEAD, leadId),
  TAGS.CALL,
  TAGS.MEETING,
];

/**
 * Removes every cached detail, list row and recording of the deleted lead `leadId`. Invalidation
 * alone would refetch only what is on screen, and leave the rest readable offline.
 */
export const evictLeadData =
  (leadId) =>
  (dispatch, getState, { services }) => {
    const refersToLead = (record) => JSON.stringify(record ?? null).includes(`"${leadId}"`);
    const entries = Object.values(getState()[api.reducerPath].queries).filter(({ data }) =>
      refersToLead(data),
    );

    for (const { endpointName, originalArgs, data } of entries) {
      const value = data.pages && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          results: page.results.filter((row) => !refersToLead(row)),
        })),
      };
      dispatch(
        api.util.patchQueryData(endpointName, originalArgs, [{ op: 'replace', path: [], value }]),
      );
    }

    // A recording is cached under its call's ID. Removing any other ID does nothing.
    const recordIds = entries
      .flatMap(({ data }) =>
        data.pages ? getListRows(data).filter(refersToLead) : [data, ...(data.timeline ?? [])],
      )
      .map((record) => record.id)
      .filter(Boolean);
    return Promise.allSettled([...new Set(recordIds)].map((id) => services.audioCache.remove(id)));
  };

/**
 * Asks the server about each call whose recording is cached, and evicts those that it refuses.
 * This finds the deletions that happened while the app was closed, whose events are not replayed.
 */
export const evictRefusedRecordings =
  () =>
  async (dispatch, getState, { services }) => {
    const { getCall } = api.endpoints;
    for (const argument of api.util.selectCachedArgsForQuery(getState(), 'getCall')) {
      const leadId = getCall.select(argument)(getState()).data?.lead?.id;
      if (!(await services.audioCache.getUri(argument.callId))) {
        continue;
      }
      const { error } = await dispatch(
        getCall.initiate(argument, { forceRefetch: true, subscribe: false }),
      );
      if (isAccessRefused(error)) {
        await services.audioCache.remove(argument.callId);
        if (leadId) {
          await dispatch(evictLeadData(leadId));
        }
      }
    }
  };
