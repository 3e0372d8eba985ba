import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider, useSelector } from 'react-redux';
import { Snackbar, ThemeProvider } from '../design-system';
import { selectAppearance } from './preferencesSlice';
import { ServicesContext, useServices } from './services';

function AppTheme({ children }) {
  const { clipboard, haptics, TimePicker } = useServices();
  const appearance = useSelector(selectAppearance);

  return (
    <ThemeProvider
      appearance={appearance}
      clipboard={clipboard}
      haptics={haptics}
      TimePicker={TimePicker}
    >
      {children}
      <Snackbar />
    </ThemeProvider>
  );
}

/** The contexts that every screen needs, apart from safe areas and navigation. */
export function AppProviders({ services, store, children }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <Provider store={store}>
            <AppTheme>{children}</AppTheme>
          </Provider>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
