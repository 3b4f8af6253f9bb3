import { lazy, Suspense, type ComponentType } from 'react';
import { CAPTURE_FOLDER } from './audio/capture-folder.ts';
import type { AudioDriver } from './audio/driver.ts';
import type { Permissions } from './permissions.ts';
import type { Photos } from './photos.ts';
import type { Printer } from './printer.ts';
import type { Store } from './store.ts';
import type { Web } from './web.tsx';

// Home needs none of these adapters, so each is imported, with its libraries, when it is first used.
const audioDriver = async () => (await import('./audio/phone-audio.ts')).phoneAudioDriver;
const permissions = async () => (await import('./permissions.ts')).phonePermissions;
const photos = async () => (await import('./photos.ts')).phonePhotos;
const printer = async () => (await import('./printer.ts')).phonePrinter;
const web = async () => (await import('./web.tsx')).phoneWeb;

function lazyView<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  const View = lazy(async () => ({ default: await load() }));
  return (props: Props) => (
    <Suspense>
      <View {...props} />
    </Suspense>
  );
}

export const lazyPermissions: Permissions = {
  isGranted: async (permission) => (await permissions()).isGranted(permission),
  request: async (permission) => (await permissions()).request(permission),
  openSettings: async () => (await permissions()).openSettings(),
};

export const lazyPhotos: Photos = {
  pick: async (source, path) => (await photos()).pick(source, path),
  redraw: async (redrawing) => (await photos()).redraw(redrawing),
  saveToGallery: async (fileUri) => (await photos()).saveToGallery(fileUri),
  saveToFolder: async (fileUri) => (await photos()).saveToFolder(fileUri),
  Camera: lazyView(async () => (await photos()).Camera),
};

export const lazyPrinter: Printer = {
  printPdf: async (job, stem) => (await printer()).printPdf(job, stem),
};

export const lazyWeb: Web = {
  Browser: lazyView(async () => (await web()).Browser),
  StaticPage: lazyView(async () => (await web()).StaticPage),
};

export function lazyAudioDriver(): AudioDriver {
  // Nothing plays before the audio has been activated.
  let activated: AudioDriver;
  return {
    async activate(use) {
      activated = await audioDriver();
      await activated.activate(use);
    },
    deactivate: async () => (await audioDriver()).deactivate(),
    openSpeaker: (title, events) => activated.openSpeaker(title, events),
    openMicrophone: async (limit, events) => (await audioDriver()).openMicrophone(limit, events),
    captureFolder: CAPTURE_FOLDER,
    pickFile: async () => (await audioDriver()).pickFile(),
  };
}

export function lazyStore(apiKey: string): Store {
  let opening: Promise<Store> | undefined;
  const open = async () => (await import('./revenuecat-store.ts')).revenueCatStore(apiKey);
  const store = () => (opening ??= open());
  return {
    connect: async (anonUserId) => (await store()).connect(anonUserId),
    prices: async (anonUserId) => (await store()).prices(anonUserId),
    buy: async (anonUserId, product) => (await store()).buy(anonUserId, product),
    restore: async (anonUserId) => (await store()).restore(anonUserId),
    manageSubscription: async () => (await store()).manageSubscription(),
  };
}
