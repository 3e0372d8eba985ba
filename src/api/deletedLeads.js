import { baseApi } from './baseApi';
import { getListRows } from './cursorList';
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
    const entries = Object.values(getState()[baseApi.reducerPath].queries).filter(({ data }) =>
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
        baseApi.util.patchQueryData(endpointName, originalArgs, [
          { op: 'replace', path: [], value },
        ]),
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
