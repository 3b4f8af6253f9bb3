import { requiredContext } from '../ui/required-context.ts';
import type { Audio } from './audio/audio.ts';
import type { CallAudio } from './audio/call-audio.ts';
import type { Connectivity } from './connectivity.ts';
import type { Dialogs } from './dialogs.ts';
import type { Files } from './files.ts';
import type { Layout } from './layout.ts';
import type { Permissions } from './permissions.ts';
import type { Photos } from './photos.ts';
import type { Printer } from './printer.ts';
import type { Secrets } from './secrets.ts';
import type { SqliteConnection } from './sqlite.ts';
import type { Store } from './store.ts';
import type { Web } from './web.tsx';

/** The parts of the phone that development and tests replace. All else is imported directly. */
export interface Device {
  openSqlite: () => Promise<SqliteConnection>;
  files: Files;
  secrets: Secrets;
  store: Store;
  connectivity: Connectivity;
  layout: Layout;
  dialogs: Dialogs;
  permissions: Permissions;
  photos: Photos;
  audio: Audio;
  callAudio: CallAudio;
  webViews: Web;
  printer: Printer;
  reportError: (error: unknown) => void;
}

export const [DeviceContext, useDevice] = requiredContext<Device>('The device');
