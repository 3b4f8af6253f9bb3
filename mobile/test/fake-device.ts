import { SAMPLE_PRICES } from '../../dev/phone/sample-prices.ts';
import { fakeAudio } from './fake-audio.ts';
import { fakeCallAudio } from './fake-call-audio.ts';
import { fakeFiles } from './fake-files.ts';
import { fakePhotos } from './fake-photos.tsx';
import { fakePrinter } from './fake-printer.ts';
import { fakeWeb } from './fake-web.tsx';
import { nodeSqlite } from './node-sqlite.ts';

/** A phone whose database, files and secrets outlive a relaunch of the app. */
export function fakeDevice() {
  const sqlite = nodeSqlite();
  const files = fakeFiles();
  const audio = fakeAudio(files);
  return {
    sqlite,
    openSqlite: async () => sqlite,
    files,
    secrets: fakeSecrets(),
    store: {
      connect: jest.fn(),
      prices: jest.fn(async () => SAMPLE_PRICES),
      buy: jest.fn(async () => 'purchased'),
      restore: jest.fn(),
      manageSubscription: jest.fn(),
    },
    connectivity: fakeConnectivity(),
    layout: { direction: 'ltr', reloadAs: jest.fn() },
    dialogs: { confirm: jest.fn(async () => true), share: jest.fn() },
    permissions: fakePermissions(),
    photos: fakePhotos(files),
    audio,
    callAudio: fakeCallAudio(audio),
    webViews: fakeWeb(),
    printer: fakePrinter(files),
    reportError: jest.fn((error) => console.error(error)),
  };
}

export function fakeSecrets() {
  const secrets = new Map();
  return {
    get: async (key) => secrets.get(key) ?? null,
    set: async (key, value) => secrets.set(key, value),
    remove: async (key) => secrets.delete(key),
  };
}

function fakeConnectivity() {
  const listeners = new Set();
  let connected = true;
  return {
    isConnected: async () => connected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    set(value) {
      connected = value;
      for (const listener of listeners) listener(value);
    },
  };
}

function fakePermissions() {
  const granted = { camera: true, microphone: true };
  const read = async (permission) => granted[permission];
  return { granted, isGranted: read, request: read, openSettings: jest.fn() };
}
