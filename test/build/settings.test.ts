import { afterEach, expect, test, vi } from 'vitest';
import { SAMPLE_SETTINGS } from '../../bench/export-bundles.ts';
import { readBuildSettings, ReleaseSettings } from '../../mobile/release-settings.ts';

afterEach(() => vi.unstubAllEnvs());

function readWith(settings) {
  for (const [name, value] of Object.entries({ ...SAMPLE_SETTINGS, ...settings })) {
    vi.stubEnv(name, value);
  }
  return readBuildSettings(ReleaseSettings);
}

test('every missing setting is named at once', () => {
  expect(() => readWith({ APP_ID: '', TERMS_URL: ' ' })).toThrow(
    'APP_ID is not set.\nTERMS_URL is not set.',
  );
});

test('a DSN needs somewhere to send source maps, whatever else is missing', () => {
  expect(() => readWith({ SENTRY_DSN: 'https://key@sentry.example.org/1', APP_ID: '' })).toThrow(
    'SENTRY_ORG is not set.\nSENTRY_PROJECT is not set.',
  );
});

test.each([
  'http://api.example.org',
  'api.example.org',
  'api.example.org:443',
  'wss://example.org',
])('the backend address %s is refused, because it is not https', (BACKEND_URL) => {
  expect(() => readWith({ BACKEND_URL })).toThrow(/BACKEND_URL is not valid.*https:/);
});

test.each(['https://example.org/?key=1', 'https://example.org/#api', 'https://me:pw@example.org'])(
  'the backend address %s is refused, because it holds more than a host and a path',
  (BACKEND_URL) => {
    expect(() => readWith({ BACKEND_URL })).toThrow('BACKEND_URL is not valid');
  },
);

test('a backend address is the same with spaces, capitals or a closing slash', () => {
  const { BACKEND_URL } = readWith({ BACKEND_URL: ' HTTPS://Example.org/api/ ' });

  expect(BACKEND_URL).toBe('https://example.org/api');
});

test.each([
  ['a Test Store key', 'REVENUECAT_IOS_KEY', 'test_abc'],
  ['a Test Store key', 'REVENUECAT_ANDROID_KEY', 'test_abc'],
  ['a secret key', 'REVENUECAT_IOS_KEY', 'sk_abc'],
  ['the other store’s key', 'REVENUECAT_ANDROID_KEY', 'appl_abc'],
])('%s is refused as %s', (_, name, key) => {
  expect(() => readWith({ [name]: key })).toThrow(`${name} is not valid`);
});

test.each(['org.example.my-app', 'org.example.my_app', 'org.1example.app', 'app'])(
  'the id %s is refused, because one of the stores would',
  (APP_ID) => {
    expect(() => readWith({ APP_ID })).toThrow('APP_ID is not valid');
  },
);
