import { useEffect, useState } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppProviders } from './AppProviders';
import { networkChanged } from './connectivitySlice';
import { ErrorBoundary } from './ErrorBoundary';
import { restoreSession } from './sessionActions';
import { SessionGate } from './SessionGate';
import { createAppStore } from './store';

/** @param {{ services: import('./services').Services }} props */
export function App({ services }) {
  const [{ store, startPersistence }] = useState(() => createAppStore(services));
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    startPersistence()
      .then(() => store.dispatch(restoreSession()))
      .then(() => setIsRestored(true));
  }, [startPersistence, store]);

  useEffect(
    () => services.network.subscribe((isConnected) => store.dispatch(networkChanged(isConnected))),
    [services, store],
  );

  useEffect(() => {
    if (isRestored) {
      services.splashScreen.hide();
    }
  }, [isRestored, services]);

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <AppProviders services={services} store={store}>
        {isRestored && (
          <ErrorBoundary>
            <SessionGate />
          </ErrorBoundary>
        )}
      </AppProviders>
    </SafeAreaProvider>
  );
}
