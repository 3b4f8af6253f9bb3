import { LIMITS } from '@multitool/contract';
import type { PickedFile } from '../../device/audio/driver.ts';
import type { Device } from '../../device/device.ts';
import { keepAac, type Sound } from '../../results/speech/keep-aac.ts';
import { itemFolder, SCRATCH_FOLDER } from '../../storage/folders.ts';
import { saveItem, setSearchText, type Item } from '../../storage/items.ts';
import type { Storage } from '../../storage/storage.ts';

/** It is in History from its first second, and has its sound once recording has ended. */
export type RecordingItem = Item<Sound | null>;

export function addRecording(
  storage: Storage,
  item: Pick<RecordingItem, 'id' | 'title' | 'content'>,
): Promise<void> {
  return storage.write(async (sql) => {
    await saveItem(sql, { ...item, tool: 'transcribe', jobId: null });
    await setSearchText(sql, item.id, 'title', item.title);
  });
}

const EXTENSION = /\.([a-z\d]{2,4})$/i;

/** Makes an item of a picked file. False if the file is over the limit. */
export async function importRecording(
  device: Device,
  storage: Storage,
  { id, name, uri, size = 0 }: PickedFile & { id: string },
): Promise<boolean> {
  if (size > LIMITS.audioBytes) return false;
  const { files } = storage;
  const copy = `${SCRATCH_FOLDER}/${id}`;
  await files.copyIn(uri, copy);

  const { soundExtension } = await import('./sound-extension.ts');
  const named = EXTENSION.exec(name)?.[1]?.toLowerCase() ?? 'm4a';
  const extension = (await soundExtension(await files.read(copy))) ?? named;
  let sound = extension === 'aac' ? await keepAac(device, copy, itemFolder(id)) : null;
  if (!sound) {
    sound = { path: `${itemFolder(id)}/sound.${extension}`, seconds: null };
    await files.moveIn(files.uri(copy), sound.path);
  }
  files.remove(copy);
  await addRecording(storage, { id, title: name.replace(EXTENSION, ''), content: sound });
  return true;
}
