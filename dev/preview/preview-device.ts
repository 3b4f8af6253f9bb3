import { I18nManager } from 'react-native';
import type { Connectivity } from '../../mobile/src/device/connectivity.ts';
import type { Device } from '../../mobile/src/device/device.ts';
import type { Dialogs } from '../../mobile/src/device/dialogs.ts';
import type { Layout } from '../../mobile/src/device/layout.ts';
import type { Permission, Permissions } from '../../mobile/src/device/permissions.ts';
import type { Secrets } from '../../mobile/src/device/secrets.ts';
import { openPhoneSqlite } from '../../mobile/src/device/sqlite.ts';
import { standInStore } from '../phone/stand-in-store.ts';
import { previewAudio } from './audio.ts';
import { previewCallAudio } from './call-audio.ts';
import { previewFiles, saveToDownloads } from './files.ts';
import { previewPhotos } from './photos.tsx';
import { previewPrinter } from './printer.ts';
import { previewWeb } from './web.tsx';

const secrets: Secrets = {
  get: (key) => Promise.resolve(localStorage.getItem(key)),
  set: (key, value) => Promise.try(() => localStorage.setItem(key, value)),
  remove: (key) => Promise.try(() => localStorage.removeItem(key)),
};

const connectivity: Connectivity = {
  isConnected: () => Promise.resolve(navigator.onLine),
  subscribe(listener) {
    const listening = new AbortController();
    addEventListener('online', () => listener(true), listening);
    addEventListener('offline', () => listener(false), listening);
    return () => listening.abort();
  },
};

const layout: Layout = {
  direction: localStorage.getItem('direction') === 'rtl' ? 'rtl' : 'ltr',
  reloadAs: (direction) =>
    Promise.try(() => {
      localStorage.setItem('direction', direction);
      location.assign('/');
    }),
};

const dialogs: Dialogs = {
  confirm: ({ title, message }) => Promise.resolve(confirm(`${title}\n\n${message}`)),
  share: (fileUri) => Promise.try(() => saveToDownloads(fileUri)),
};

// To see a refusal, set `denied` to "camera" or "microphone" in the browser's local storage.
const isGranted = (permission: Permission) =>
  Promise.resolve(localStorage.getItem('denied') !== permission);
const permissions: Permissions = {
  isGranted,
  request: isGranted,
  openSettings: () => secrets.remove('denied'),
};

export async function previewDevice(backendUrl: string): Promise<Device> {
  // Libraries ask this for the direction, and react-native-web leaves it unset.
  Object.assign(I18nManager, { isRTL: layout.direction === 'rtl' });
  const files = await previewFiles();
  const audio = previewAudio(files);
  return {
    openSqlite: openPhoneSqlite,
    files,
    secrets,
    store: standInStore(backendUrl, { secrets, dialogs }),
    connectivity,
    layout,
    dialogs,
    permissions,
    photos: previewPhotos(files),
    audio,
    callAudio: previewCallAudio(audio),
    webViews: previewWeb,
    printer: previewPrinter(files),
    reportError: console.error,
  };
}
