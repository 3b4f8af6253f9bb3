import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import '@shopify/flash-list/jestSetup';
import 'expo-router/testing-library';
import { getLocales } from 'expo-localization';

// The query cache tidies up after five minutes, which Jest would otherwise wait for.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout,
  clearInterval,
});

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
  const locales = jest.fn();
  return {
    getLocales: locales,
    useLocales: locales,
    useCalendars: () => [{ uses24hourClock: false }],
  };
});

// It runs a moment after import, needs a native runtime, and would fail whichever test is running.
jest.mock('react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings');

// The router's set-up mocks Reanimated with too little for gestures. The real one runs under Jest.
jest.dontMock('react-native-reanimated');

beforeEach(() => {
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'US' }]);
  // Screens update when the database or the network answers, as on a phone, and tests wait for that.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
