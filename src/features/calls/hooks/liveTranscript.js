import { useEffect, useState } from 'react';
import { useIsLive } from '../../../hooks';
import { useLiveEvent } from '../../../realtime/liveEvents';

/** Like `useLiveEvent`, for the events of one call. */
export function useCallEvent(type, callId, onEvent) {
  useLiveEvent(type, (event) => {
    if (event.callId === callId) {
      onEvent(event);
    }
  });
}

/**
 * Returns the lines and markers received since mounting. They stay out of the query cache, where
 * a response that left the server before them would overwrite them.
 */
export function useStreamedEntries(callId) {
  const [entries, setEntries] = useState([]);
  const addEntry = (entry) => setEntries((previous) => [...previous, entry]);

  useCallEvent('call.line', callId, ({ position, atSec, speaker, text }) =>
    addEntry({ position, atSec, speaker, text }),
  );
  useCallEvent('call.marker', callId, ({ position, atSec, markerType, detail }) =>
    addEntry({ position, atSec, type: markerType, detail }),
  );

  return entries;
}

/** Returns `[speaker, text]` for each unfinished line. */
export function usePartialLines(callId) {
  const isConnected = useIsLive();
  const [textBySpeaker, setTextBySpeaker] = useState({});
  const setText = (speaker, text) =>
    setTextBySpeaker((previous) => ({ ...previous, [speaker]: text }));

  useCallEvent('call.partial', callId, ({ speaker, text }) => setText(speaker, text));
  useCallEvent('call.line', callId, ({ speaker }) => setText(speaker, ''));
  // Events are not replayed, so the one that finishes a line may never arrive.
  useEffect(() => setTextBySpeaker({}), [isConnected]);

  return Object.entries(textBySpeaker).filter(([, text]) => text);
}

/** Returns the latest line of the list row `call`: streamed, until the row itself changes. */
export function useLatestLine({ id, latestLine }) {
  const [update, setUpdate] = useState();
  useCallEvent('call.line', id, ({ text }) => setUpdate({ id, replacedLine: latestLine, text }));
  return update?.id === id && update.replacedLine === latestLine ? update.text : latestLine;
}
