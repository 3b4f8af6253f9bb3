import { phoneAudio } from './audio/phone-audio.ts';
import { phoneCallAudio } from './audio/call-audio.ts';
import { phoneConnectivity } from './connectivity.ts';
import type { Device } from './device.ts';
import { phoneDialogs } from './dialogs.ts';
import { phoneFiles } from './files.ts';
import { phoneLayout } from './layout.ts';
import { phonePermissions } from './permissions.ts';
import { phonePhotos } from './photos.ts';
import { phonePrinter } from './printer.ts';
import { phoneSecrets } from './secrets.ts';
import { openPhoneSqlite } from './sqlite.ts';
import { phoneWeb } from './web.tsx';

export function phoneDevice({ store, reportError }: Pick<Device, 'store' | 'reportError'>): Device {
  const audio = phoneAudio();
  return {
    openSqlite: openPhoneSqlite,
    files: phoneFiles,
    secrets: phoneSecrets,
    store,
    connectivity: phoneConnectivity,
    layout: phoneLayout,
    dialogs: phoneDialogs,
    permissions: phonePermissions,
    photos: phonePhotos,
    audio,
    callAudio: phoneCallAudio(audio),
    webViews: phoneWeb,
    printer: phonePrinter,
    reportError,
  };
}
