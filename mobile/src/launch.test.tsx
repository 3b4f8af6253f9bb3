import { writeFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { subscriber } from '../test/app.tsx';
import { startMonitoring } from './device/monitoring.ts';
import { phoneDevice } from './device/phone-device.ts';
import { revenueCatStore } from './device/revenuecat-store.ts';

// Jest runs a library when it is first used, as the bundle does. It runs the app's own imports at
// once, where the bundle waits with those too, so a phone runs no more than is seen here.
let filesRun;

beforeAll(async () => {
  getLocales.mockReturnValue([{ languageTag: 'en-US', regionCode: 'US' }]);
  const { reportError } = startMonitoring(undefined);
  phoneDevice({ store: revenueCatStore('public-key'), reportError });
  await (await subscriber()).open();
  await screen.findByText('500');
  filesRun = Object.keys(require.cache);
  // For `npm run bench`.
  if (process.env.FILES_RUN_LIST) writeFileSync(process.env.FILES_RUN_LIST, filesRun.join('\n'));
});

const namesRun = (pattern) => [...new Set(filesRun.flatMap((file) => file.match(pattern) ?? []))];

test('opening Home runs no other screen', () => {
  expect(namesRun(/(?<=\/mobile\/src\/features\/)[^/]+/).sort()).toEqual(['home', 'shell']);
});

test('opening Home runs only the catalogue of the language in use', () => {
  expect(namesRun(/(?<=\/mobile\/src\/i18n\/locales\/)\w+/)).toEqual(['en']);
});

test.each([
  '@sentry/react-native',
  'docx',
  'expo-audio',
  'expo-camera',
  'expo-image-manipulator',
  'expo-media-library',
  'expo-print',
  'expo-video',
  'markdown-it',
  'mediabunny',
  'pptxgenjs',
  'react-native-audio-api',
  'react-native-purchases',
  'react-native-webview',
  'temml',
])('opening Home does not run %s', (library) => {
  expect(namesRun(`/node_modules/${library}/.*`)).toEqual([]);
});
