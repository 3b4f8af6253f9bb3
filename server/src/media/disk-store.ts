import { copyFile, mkdir, open, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaStore } from './media-store.ts';

export function diskStore(folder: string): MediaStore {
  // Keys are random, so their first characters spread the files evenly over subfolders.
  const pathOf = (key: string) => join(folder, key.slice(0, 2), key);

  return {
    async write(key, content) {
      const path = pathOf(key);
      await mkdir(dirname(path), { recursive: true });
      if (Buffer.isBuffer(content)) await writeFile(path, content, { mode: 0o600 });
      else await copyFile(content.path, path);
      // The database is about to say that the file is whole, also after a power cut.
      await using file = await open(path, 'r+');
      await file.sync();
    },
    async read(key, range) {
      const file = await open(pathOf(key));
      return file.createReadStream(range);
    },
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
