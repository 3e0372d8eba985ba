import { addListener, createAction } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { useDispatch } from 'react-redux';
import { getLeadDeletionTags } from '../api/deletedLeads';
import { getChangeTags, getItemTag, TAGS } from '../api/tags';

/** Carries one message of the `/events` socket as its payload. */
export const liveEventReceived = createAction('realtime/liveEventReceived');

/** Returns a predicate that accepts the actions of live events of `type`. */
export const matchLiveEvent = (type) => (action) =>
  liveEventReceived.match(action) && action.payload.type === type;

const getLeadItemTags = ({ leadId }) => (leadId ? [getItemTag(TAGS.LEAD, leadId)] : []);

/** Returns the cache tags that `event` makes stale. */
export function getEventTags(event) {
  switch (event.type) {
    case 'lead.changed':
      return getChangeTags(TAGS.LEAD, event.leadId);
    case 'lead.deleted':
      return getLeadDeletionTags(event.leadId);
    case 'call.changed':
      return [...getChangeTags(TAGS.CALL, event.callId), ...getLeadItemTags(event)];
    case 'meeting.changed':
      return [...getChangeTags(TAGS.MEETING, event.meetingId), ...getLeadItemTags(event)];
    case 'agent.changed':
      return getChangeTags(TAGS.AGENT, event.agentId);
    case 'import.changed':
      return getChangeTags(TAGS.IMPORT, event.importId);
    case 'team.changed':
      return getChangeTags(TAGS.TEAM);
    case 'organisation.changed':
      return getChangeTags(TAGS.ORGANISATION);
    case 'delivery.changed':
      return getChangeTags(TAGS.DELIVERY);
    case 'do_not_call.changed':
      return getChangeTags(TAGS.DO_NOT_CALL);
    default:
      return [];
  }
}

/** Calls `onEvent(event)` for each live event of `type`, such as `call.line`, while mounted. */
export function useLiveEvent(type, onEvent) {
  const dispatch = useDispatch();
  const handleEvent = useEffectEvent(onEvent);

  useEffect(
    () =>
      dispatch(
        addListener({
          predicate: matchLiveEvent(type),
          effect: (action) => handleEvent(action.payload),
        }),
      ),
    [dispatch, type],
  );
}
