import { createAudio } from './audio/audio.ts';
import { phoneCallAudio } from './audio/call-audio.ts';
import { phoneConnectivity } from './connectivity.ts';
import type { Device } from './device.ts';
import { phoneDialogs } from './dialogs.ts';
import { phoneFiles } from './files.ts';
import { phoneLayout } from './layout.ts';
import {
  lazyAudioDriver,
  lazyPermissions,
  lazyPhotos,
  lazyPrinter,
  lazyWeb,
} from './lazy-adapters.tsx';
import { phoneSecrets } from './secrets.ts';
import { openPhoneSqlite } from './sqlite.ts';

export function phoneDevice({ store, reportError }: Pick<Device, 'store' | 'reportError'>): Device {
  const audio = createAudio(lazyAudioDriver(), phoneFiles);
  return {
    openSqlite: openPhoneSqlite,
    files: phoneFiles,
    secrets: phoneSecrets,
    store,
    connectivity: phoneConnectivity,
    layout: phoneLayout,
    dialogs: phoneDialogs,
    permissions: lazyPermissions,
    photos: lazyPhotos,
    audio,
    callAudio: phoneCallAudio(audio),
    webViews: lazyWeb,
    printer: lazyPrinter,
    reportError,
  };
}
