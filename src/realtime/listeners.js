import { baseApi } from '../api/baseApi';
import { evictLeadData, evictRefusedRecordings } from '../api/deletedLeads';
import { socketChanged } from '../app/connectivitySlice';
import { getEventTags, liveEventReceived, matchLiveEvent } from './liveEvents';

export const COALESCING_WINDOW_MS = 300;

/** Registers the store's reactions to live events with the listener middleware. */
export function addLiveEventListeners(startListening) {
  // A burst of events, as during an import, causes one refetch per window.
  const staleTags = new Map();

  startListening({
    actionCreator: liveEventReceived,
    effect: async ({ payload: event }, { delay, dispatch }) => {
      const isWindowOpen = staleTags.size > 0;
      getEventTags(event).forEach((tag) => staleTags.set(JSON.stringify(tag), tag));
      if (isWindowOpen || staleTags.size === 0) {
        return;
      }
      await delay(COALESCING_WINDOW_MS);
      const tags = [...staleTags.values()];
      staleTags.clear();
      dispatch(baseApi.util.invalidateTags(tags));
    },
  });

  startListening({
    predicate: matchLiveEvent('lead.deleted'),
    effect: ({ payload: { leadId } }, { dispatch }) => dispatch(evictLeadData(leadId)),
  });

  startListening({
    predicate: (action) => socketChanged.match(action) && action.payload,
    // Once per launch: the socket connects again on every return to the foreground.
    effect: (_action, { dispatch, unsubscribe }) => {
      unsubscribe();
      return dispatch(evictRefusedRecordings());
    },
  });

  startListening({
    predicate: matchLiveEvent('push'),
    effect: ({ payload: { type, ...message } }, { extra }) =>
      extra.services.notifications.display(message),
  });
}
