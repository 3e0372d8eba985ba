import '@shopify/flash-list/jestSetup';
import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => ({
  ...require('@gorhom/bottom-sheet/mock'),
  // The library's mock lacks this hook.
  useBottomSheetScrollableCreator: () => require('react-native').ScrollView,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
failOnConsole({
  // Responses reach the store on their own schedule; tests wait for the result with `findBy`.
  silenceMessage: (message) => message.includes('was not wrapped in act('),
});
configure({ asyncUtilTimeout: 10_000 });
