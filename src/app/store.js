import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { api } from '../api';
import { createHttpClient } from '../api/client';
import { createIdempotencyKeys } from '../api/idempotencyKeys';
import { offlineCacheTransform, retainRecentQueries } from '../api/offlineCache';
import { addLiveEventListeners } from '../realtime/listeners';
import { connectivitySlice } from './connectivitySlice';
import { preferencesSlice } from './preferencesSlice';
import { addSessionListeners } from './sessionActions';
import { sessionSlice } from './sessionSlice';

const PERSIST_THROTTLE_MS = 500;

const rootReducer = combineSlices(api, connectivitySlice, preferencesSlice, sessionSlice);

// The token is stored only in the keychain.
const sessionTransform = createTransform(
  ({ account, organisationId, organisation }) => ({ account, organisationId, organisation }),
  (session) => session,
  { whitelist: [sessionSlice.reducerPath] },
);

/** Merges the stored slices into the state. RTK Query restores its own, from the same action. */
const reconcileState = ({ preferences, session }, _originalState, state) => ({
  ...state,
  preferences: { ...state.preferences, ...preferences },
  session: { ...state.session, ...session },
});

/**
 * @param {import('./services').Services} services
 * @returns The store; `startPersistence()` loads the stored state and saves each later change.
 */
export function createAppStore(services) {
  let persistor;
  const extra = {
    services,
    httpClient: createHttpClient(services),
    idempotencyKeys: createIdempotencyKeys(),
    flushStorage: () => persistor?.flush(),
  };

  const listenerMiddleware = createListenerMiddleware({ extra });
  addSessionListeners(listenerMiddleware.startListening);
  addLiveEventListeners(listenerMiddleware.startListening);

  const persistConfig = {
    key: 'leadline',
    storage: services.storage,
    throttle: PERSIST_THROTTLE_MS,
    // The default timeout would discard the stored state on a slow start.
    timeout: 0,
    whitelist: [api.reducerPath, preferencesSlice.reducerPath, sessionSlice.reducerPath],
    transforms: [offlineCacheTransform, sessionTransform],
    stateReconciler: reconcileState,
  };

  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        // Both development checks walk the whole cache after every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(retainRecentQueries, api.middleware),
  });

  const startPersistence = () =>
    new Promise((resolve) => {
      persistor = persistStore(store, null, resolve);
    });

  return { store, startPersistence };
}
