import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { AppProviders } from '../src/app/AppProviders';
import { networkChanged, socketChanged } from '../src/app/connectivitySlice';
import { SheetProvider } from '../src/design-system';
import { ROUTES } from '../src/navigation/routes';
import { liveEventReceived } from '../src/realtime/liveEvents';
import { createTestStore } from './createTestStore';

const Stack = createNativeStackNavigator();
const TESTED_ROUTE = 'TestedScreen';

const BlankScreen = () => null;

/**
 * Renders `Component` as a screen pushed over the tabs, with a real store and navigator. Every
 * other route is a blank screen unless `screens` gives its component.
 *
 * @param {import('react').ComponentType} Component
 * @param {object} [options] The options of `createTestStore`, and:
 * @param {object} [options.params] The route's params.
 * @param {Record<string, import('react').ComponentType>} [options.screens] By route name.
 */
export function renderScreen(Component, { params, screens = {}, ...storeOptions } = {}) {
  const { store, services } = createTestStore(storeOptions);
  const navigation = createNavigationContainerRef();
  const initialState = { routes: [{ name: ROUTES.TABS }, { name: TESTED_ROUTE, params }] };

  render(
    <AppProviders services={services} store={store}>
      <NavigationContainer ref={navigation} initialState={initialState}>
        <SheetProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={TESTED_ROUTE} component={Component} />
            {Object.values(ROUTES).map((name) => (
              <Stack.Screen key={name} name={name} component={screens[name] ?? BlankScreen} />
            ))}
          </Stack.Navigator>
        </SheetProvider>
      </NavigationContainer>
    </AppProviders>,
  );

  return {
    navigation,
    services,
    store,
    /** Returns `{ name, params }`. After going back, `name` is `ROUTES.TABS`. */
    getCurrentRoute() {
      const route = navigation.getCurrentRoute();
      return { name: route.name, params: route.params };
    },
    emitLiveEvent(event) {
      act(() => {
        store.dispatch(liveEventReceived(event));
      });
    },
    setOffline(isOffline) {
      act(() => {
        store.dispatch(networkChanged(!isOffline));
        store.dispatch(socketChanged(!isOffline));
      });
    },
  };
}
