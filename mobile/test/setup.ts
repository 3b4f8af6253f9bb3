import { configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';

configure({ asyncUtilTimeout: 15_000 });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-enriched-markdown', () =>
  jest.requireActual('react-native-enriched-markdown/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [{ languageTag: 'en-US', regionCode: 'US' }]);
  return { getLocales, useLocales: getLocales, useCalendars: () => [{ uses24hourClock: false }] };
});

beforeEach(() => {
  jest.clearAllMocks();
  // Screens update when the database or the network answers, as on a phone, and tests wait for that.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
