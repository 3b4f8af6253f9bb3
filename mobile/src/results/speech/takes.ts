import { LIMITS } from '@multitool/contract';
import type { Take } from '../../device/audio/recorder.ts';
import type { Device } from '../../device/device.ts';
import { deleteItem } from '../../jobs/delete-history.ts';
import { DICTATION } from '../../jobs/tools/dictation-draft.ts';
import { itemFolder } from '../../storage/folders.ts';
import { getItem, saveItem } from '../../storage/items.ts';
import type { Kept } from '../../storage/kept-values.ts';
import type { Storage } from '../../storage/storage.ts';
import { keepAac, type Sound } from './keep-aac.ts';

export const MAX_MINUTES = { recording: LIMITS.recordingMinutes, dictation: 10 };

/** Takes that have begun and are not saved yet. After a crash, this says whose each file is. */
export const UNSAVED_TAKES: Kept<Take[]> = { key: 'recorder/unsaved', initial: [] };

/**
 * Records into an item, or into the dictation draft. `saved` settles once the take has ended, for
 * whatever reason, and is there. Null if the microphone is in use.
 */
export async function startTake(
  device: Device,
  storage: Storage,
  { id, use }: Omit<Take, 'path'>,
): Promise<{ saved: Promise<void> } | null> {
  const { recorder } = device.audio;
  const take = await recorder.start({ id, use }, MAX_MINUTES[use]);
  if (!take) return null;
  const { values } = storage;
  values.set(UNSAVED_TAKES, [...values.get(UNSAVED_TAKES), take]).catch(device.reportError);
  const saved = recorder.ended().then((seconds) => saveTake(device, storage, { ...take, seconds }));
  return { saved };
}

/** At launch: saves what was being recorded when the app died. */
export async function recoverTakes(device: Device, storage: Storage): Promise<void> {
  const { recorder } = device.audio;
  const takes = storage.values.get(UNSAVED_TAKES);
  for (const name of storage.files.list(recorder.captureFolder)) {
    const path = `${recorder.captureFolder}/${name}`;
    if (!takes.some((take) => take.path === path)) storage.files.remove(path);
  }
  for (const take of takes) {
    // Android keeps recording when the app is swiped away, and then launches its screens anew.
    const isRunning = take.id === recorder.getState()?.id;
    const seconds = isRunning ? await recorder.ended() : null;
    await saveTake(device, storage, { ...take, seconds });
  }
}

async function saveTake(
  device: Device,
  storage: Storage,
  { id, use, path, seconds }: Take & Sound,
): Promise<void> {
  const { values, files } = storage;
  if (use === 'dictation') {
    const sound = await keepAac(device, path, `${DICTATION.key}/${id}`);
    const said = sound && { id, path: sound.path, seconds: sound.seconds ?? seconds };
    if (said) await values.set(DICTATION, { said });
  } else {
    const sound = await keepAac(device, path, itemFolder(id));
    if (sound) await setItemSound(storage, id, sound);
    // Nothing was recorded, or the user has deleted the item meanwhile.
    if (!(await storage.read((sql) => getItem(sql, id)))?.content) await deleteItem(storage, id);
  }
  const others = values.get(UNSAVED_TAKES).filter((take) => take.id !== id);
  await values.set(UNSAVED_TAKES, others);
  files.remove(path);
}

export function setItemSound(storage: Storage, id: string, sound: Sound): Promise<void> {
  return storage.write(async (sql) => {
    const item = await getItem(sql, id);
    if (item) await saveItem(sql, { ...item, content: sound });
  });
}
