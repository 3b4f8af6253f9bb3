import { mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from './media-store.ts';

export function diskStore(folder: string): MediaStore {
  // Keys are random, so their first characters spread the files evenly over subfolders.
  const pathOf = (key: string) => join(folder, key.slice(0, 2), key);

  return {
    async write(key, content) {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      await writeFile(pathOf(key), content, { flush: true, mode: 0o600 });
    },
    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream(range);
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
