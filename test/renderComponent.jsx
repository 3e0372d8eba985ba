import { render } from '@testing-library/react-native';

import { Snackbar, ThemeProvider } from '../src/design-system';
import { createFakeServices } from './fakeServices';

/** Renders `element` with the theme and fake device services, but no store or navigator. */
export function renderComponent(element, { appearance = 'light' } = {}) {
  const services = createFakeServices();

  function Providers({ children }) {
    return (
      <ThemeProvider
        appearance={appearance}
        clipboard={services.clipboard}
        haptics={services.haptics}
        TimePicker={services.TimePicker}
      >
        {children}
        <Snackbar />
      </ThemeProvider>
    );
  }

  render(element, { wrapper: Providers });
  return { services };
}
