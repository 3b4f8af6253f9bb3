import { expect, test } from 'vitest';
import { readSettings, Settings } from './config.ts';

const read = (env) => readSettings(Settings, { DATABASE_URL: 'postgres://db/app', ...env });

test('a blank setting takes its default', () => {
  expect(read({ PORT: ' ' }).server.PORT).toBe(3000);
});

test('white space around a pasted value is dropped', () => {
  expect(read({ MEDIA_DIR: ' /srv/media\r' }).media.MEDIA_DIR).toBe('/srv/media');
});

test.each(['PORT', 'TRUST_PROXY', 'DATABASE_URL'])('%s is named if it is not valid', (name) => {
  expect(() => read({ [name]: 'yes' })).toThrow(`${name} is not valid`);
});

test('a group that is switched on needs the rest of its settings', () => {
  expect(() => read({ TEXT_BASE_URL: 'http://localhost/v1' })).toThrow('TEXT_MODEL is not set');
});

test.each(['postgresql:///app?host=/tmp', 'postgres://me@/app?host=/tmp'])(
  'the socket address %s is accepted',
  (DATABASE_URL) => {
    expect(read({ DATABASE_URL }).server.DATABASE_URL).toBe(DATABASE_URL);
  },
);
