import type { QueryClient } from '@tanstack/react-query';
import type { Device } from '../device/device.ts';
import type { Files } from '../device/files.ts';
import { requiredContext } from '../ui/required-context.ts';
import { openDatabase, type SqlTask } from './database.ts';
import { loadKeptValues, type KeptValues } from './kept-values.ts';

export const LOCAL_QUERIES = 'local';

/** Everything that the app keeps on the phone. */
export interface Storage {
  read: <Result>(task: SqlTask<Result>) => Promise<Result>;
  /** One transaction. It settles once the screens show what it changed. */
  write: <Result>(task: SqlTask<Result>) => Promise<Result>;
  values: KeptValues;
  files: Files;
}

export const [StorageContext, useStorage] = requiredContext<Storage>('Storage');

export async function openStorage(
  { openSqlite, files }: Pick<Device, 'openSqlite' | 'files'>,
  queries: QueryClient,
): Promise<Storage> {
  const database = await openDatabase(await openSqlite());
  return {
    read: database.run,
    async write(task) {
      const result = await database.transaction(task);
      // A first read that is still under way would not be repeated by invalidating alone.
      await queries.cancelQueries({ queryKey: [LOCAL_QUERIES] });
      await queries.invalidateQueries({ queryKey: [LOCAL_QUERIES] });
      return result;
    },
    values: await loadKeptValues(database),
    files,
  };
}
