import { readFile } from 'node:fs/promises';
import { FAULTS } from './faults.ts';

/** A media store whose disk is now and then full, at the start of a write or in the middle. */
export function faultyStore(store, chance, log) {
  function refuse(fault) {
    log.info({ fault }, 'struck');
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }

  return {
    ...store,
    async write(key, content) {
      if (chance.oneIn(30)) refuse(FAULTS.refusedWrite);
      if (!chance.oneIn(30)) return store.write(key, content);

      const bytes = Buffer.isBuffer(content) ? content : await readFile(content.path);
      await store.write(key, bytes.subarray(0, bytes.length / 2));
      refuse(FAULTS.tornWrite);
    },
  };
}
