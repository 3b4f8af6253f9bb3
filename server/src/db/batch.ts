import DataLoader from 'dataloader';
import type { Database } from './database.ts';

const MOST_AT_ONCE = 200;

/**
 * Turns a statement for many items into a function for one, so that a busy server's requests share
 * round trips and commits. `runAll` gives a result for each item, in order. By default a batch is
 * what was asked in one turn of the event loop, so a quiet server waits for nobody.
 */
export function batched<Item, Result>(
  runAll: (db: Database, items: readonly Item[]) => Promise<Result[]>,
  schedule: (send: () => void) => void = setImmediate,
): (db: Database, item: Item) => Promise<Result> {
  const options = { cache: false, maxBatchSize: MOST_AT_ONCE, batchScheduleFn: schedule };
  // Each pool has its own batches, and so has each transaction.
  const loaders = new WeakMap<Database, DataLoader<Item, Result>>();

  return (db, item) => {
    const loader = loaders.get(db) ?? new DataLoader((items) => runAll(db, items), options);
    loaders.set(db, loader);
    return loader.load(item);
  };
}

/** Items as JSON for `json_to_recordset`, each with its `place` in the batch. */
export function toRecords(items: readonly object[]): string {
  return JSON.stringify(items.map((item, place) => ({ ...item, place })));
}
