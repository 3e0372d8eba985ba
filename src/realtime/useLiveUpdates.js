import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { baseApi, refetchActiveQueries } from '../api/baseApi';
import { TAGS } from '../api/tags';
import {
  selectIsNetworkConnected,
  selectIsOffline,
  selectIsSocketConnected,
  socketChanged,
} from '../app/connectivitySlice';
import { useServices } from '../app/services';
import { selectOrganisationId, selectToken, sessionExpired } from '../app/sessionSlice';
import { CLOSE_CODES, connectEventSocket } from './eventSocket';
import { liveEventReceived } from './liveEvents';

export const POLLING_INTERVAL_MS = 3_000;

/** Returns whether the app is in the foreground, and how often it has returned there. */
function useForegroundState() {
  const [state, setState] = useState({ isForeground: true, returnCount: 0 });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setState((previous) => {
        const isForeground = appState !== 'background';
        return isForeground === previous.isForeground
          ? previous
          : { isForeground, returnCount: previous.returnCount + Number(isForeground) };
      }),
    );
    return () => subscription.remove();
  }, []);

  return state;
}

/**
 * Keeps the data on screen current: through the socket while it is up, otherwise by polling.
 * Every new connection refetches, because events are not replayed.
 */
export function useLiveUpdates() {
  const dispatch = useDispatch();
  const services = useServices();
  const token = useSelector(selectToken);
  const organisationId = useSelector(selectOrganisationId);
  const isNetworkConnected = useSelector(selectIsNetworkConnected);
  const isOffline = useSelector(selectIsOffline);
  const isSocketConnected = useSelector(selectIsSocketConnected);
  const { isForeground, returnCount } = useForegroundState();
  const canConnect = Boolean(token && organisationId) && isNetworkConnected;

  // `returnCount` forces a new connection: a suspended app's socket can be dead without closing.
  useEffect(() => {
    if (!canConnect) {
      return undefined;
    }
    const disconnect = connectEventSocket({
      services,
      token,
      organisationId,
      onReady: () => {
        dispatch(socketChanged(true));
        dispatch(refetchActiveQueries());
      },
      onEvent: (event) => dispatch(liveEventReceived(event)),
      onClose: (code) => {
        dispatch(socketChanged(false));
        if (code === CLOSE_CODES.TOKEN_REVOKED) {
          dispatch(sessionExpired());
        } else if (code === CLOSE_CODES.MEMBERSHIP_REMOVED) {
          dispatch(baseApi.util.invalidateTags([TAGS.ACCOUNT]));
        }
      },
    });
    return () => {
      disconnect();
      dispatch(socketChanged(false));
    };
  }, [canConnect, dispatch, organisationId, returnCount, services, token]);

  // Polling also detects that an unreachable server is back.
  const shouldPoll = canConnect && isForeground && (!isSocketConnected || isOffline);
  useEffect(() => {
    if (!shouldPoll) {
      return undefined;
    }
    const timer = setInterval(() => dispatch(refetchActiveQueries()), POLLING_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [dispatch, shouldPoll]);
}
