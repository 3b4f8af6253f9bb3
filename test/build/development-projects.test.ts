import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { PROJECT } from '../../bench/export-bundles.ts';
import { prebuilt } from './prebuild.ts';

const app = prebuilt('dev/phone', { PORT: '4321', BACKEND_URL: '', REVENUECAT_IOS_KEY: '' });

test('the development build installs beside the release', () => {
  expect(app.read('android/app/build.gradle')).toMatch(/applicationId\W+org\.example\.sample\.dev/);
});

test('the development build finds the backend on PORT', async () => {
  expect((await app.config()).extra.backendPort).toBe('4321');
});

test('on iOS, the development build may use plain http on the local network', () => {
  expect(app.plist('Info.plist').NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});

test('on Android, the development build may use plain http', async () => {
  expect((await app.debugManifest()).application.$['android:usesCleartextTraffic']).toBe('true');
});

test('the development build links the app’s native modules, and the development client', () => {
  expect(app.appleModules().map(({ packageName }) => packageName)).toEqual(
    expect.arrayContaining(['expo-sqlite', 'expo-camera', 'no-backup', 'expo-dev-client']),
  );
});

test('making a development build leaves its package.json as it is', () => {
  expect(app.read('package.json')).toBe(
    readFileSync(join(PROJECT, 'dev/phone/package.json'), 'utf8'),
  );
});
