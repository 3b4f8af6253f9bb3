import { expect, test } from 'vitest';
import { PLATFORMS } from '../../bench/export-bundles.ts';
import { prebuilt } from './prebuild.ts';

const SENTRY_DSN = 'https://key@sentry.example.org/1';
const app = prebuilt('mobile', { SENTRY_DSN, SENTRY_ORG: 'sample', SENTRY_PROJECT: 'phone' });

test('the DSN reaches the running app', async () => {
  expect((await app.config()).extra.sentryDsn).toBe(SENTRY_DSN);
});

test.each(PLATFORMS)('source maps for %s go to the project in the settings', (platform) => {
  expect(app.read(`${platform}/sentry.properties`)).toContain(
    'defaults.org=sample\ndefaults.project=phone',
  );
});

test('on iOS, crash reporting starts at launch, and removes each crash’s message', () => {
  expect(app.read('ios/*/AppDelegate.swift')).toMatch(
    /didFinishLaunching.*RNSentrySDK\.start.*sentry\.example\.org.*exception\.value = ""/s,
  );
});

test('on Android, crash reporting starts at launch, and removes each crash’s message', () => {
  expect(app.read('android/app/src/main/java/**/MainApplication.kt')).toMatch(
    /super\.onCreate.*RNSentrySDK\.init.*sentry\.example\.org.*it\.value = null/s,
  );
});
