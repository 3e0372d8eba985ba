import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useServices } from '../../../app/services';
import { useIsOffline } from '../../../hooks';

/** A signed URL is renewed this long before it expires, and at most once in this time. */
const RENEWAL_MARGIN_MS = 60_000;
/** A second playback error within this time is shown instead of retried. */
const ERROR_WINDOW_MS = 30_000;

const NO_SOURCE = { uri: null };

const createRemoteSource = (call) => ({ uri: call.audioUrl, expiresAt: call.audioUrlExpiresAt });

/**
 * Chooses the URI of a call's recording: the cached file, otherwise a signed URL. Every response
 * has a new signature and a new URI reloads the player, so a URL is kept until it nears its
 * expiry or fails.
 *
 * `status` is `loading`, `ready`, `offline` (not cached) or `failed`.
 */
export function useAudioSource(call, refetchCall) {
  const { audioCache } = useServices();
  const isOffline = useIsOffline();
  const [source, setSource] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const lastErrorTimeRef = useRef(-Infinity);
  const hasRecording = Boolean(call.audioUrl);

  async function findCachedSource() {
    const uri = await audioCache.getUri(call.id);
    return uri && { uri, isCached: true };
  }

  /** Resolves to whether a new source was found. */
  async function renewSource() {
    let nextSource = await findCachedSource();
    if (!nextSource) {
      const { data, error } = await refetchCall();
      nextSource = !error && data?.audioUrl && createRemoteSource(data);
    }
    if (nextSource) {
      setSource(nextSource);
    }
    return Boolean(nextSource);
  }

  const selectSource = useEffectEvent(async () => {
    if (!source?.isCached || hasFailed) {
      const fallbackSource = isOffline ? NO_SOURCE : createRemoteSource(call);
      setSource((await findCachedSource()) || fallbackSource);
      setHasFailed(false);
    }
  });
  useEffect(() => {
    if (hasRecording) {
      selectSource();
    }
  }, [hasRecording, isOffline]);

  const handleExpiry = useEffectEvent(renewSource);
  useEffect(() => {
    if (!source?.expiresAt) {
      return undefined;
    }
    const remainingMs = Date.parse(source.expiresAt) - Date.now() - RENEWAL_MARGIN_MS;
    const timer = setTimeout(() => handleExpiry(), Math.max(remainingMs, RENEWAL_MARGIN_MS));
    return () => clearTimeout(timer);
  }, [source]);

  async function retry() {
    setHasFailed(!(await renewSource()));
  }

  async function handleError() {
    const isRepeated = Date.now() - lastErrorTimeRef.current < ERROR_WINDOW_MS;
    lastErrorTimeRef.current = Date.now();
    if (source.isCached) {
      await audioCache.remove(call.id);
    }
    if (isRepeated) {
      setHasFailed(true);
    } else {
      await retry();
    }
  }

  function saveForOffline() {
    if (!source.isCached) {
      // Streaming does not depend on the download, and the next play starts it again.
      audioCache.download(call.id, source.uri).catch(() => {});
    }
  }

  function getStatus() {
    if (!hasRecording || !source) {
      return 'loading';
    }
    if (!source.uri || (isOffline && hasFailed)) {
      return 'offline';
    }
    return hasFailed ? 'failed' : 'ready';
  }

  const status = getStatus();
  const uri = status === 'ready' ? source.uri : null;
  return { status, uri, retry, handleError, saveForOffline };
}
