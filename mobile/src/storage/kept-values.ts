import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Database } from './database.ts';

/** A small value that outlives the app: a setting, a draft, or the last known balance. */
export interface Kept<Value> {
  key: string;
  initial: Value;
}

export interface KeptValues {
  subscribe: StoreApi<unknown>['subscribe'];
  get: <Value>(kept: Kept<Value>) => Value;
  /** Takes effect at once. The promise settles when the value is on disk. */
  set: <Value>(kept: Kept<Value>, value: Value) => Promise<void>;
  /** Puts every value whose key has this prefix back to its initial one. */
  reset: (keyPrefix: string) => Promise<void>;
}

/** All values are read at launch, so that screens have them on their first frame. */
export async function loadKeptValues(database: Database): Promise<KeptValues> {
  const rows = await database.run(
    (sql) => sql<{ key: string; value: string }>`SELECT * FROM keptValues`,
  );
  const store = createStore<Record<string, unknown>>(() =>
    Object.fromEntries(rows.map(({ key, value }) => [key, JSON.parse(value)])),
  );

  return {
    subscribe: store.subscribe,

    get: <Value>({ key, initial }: Kept<Value>) => (store.getState()[key] ?? initial) as Value,

    async set({ key }, value) {
      store.setState({ [key]: value });
      await database.run(
        (sql) => sql`REPLACE INTO keptValues VALUES (${key}, ${JSON.stringify(value)})`,
      );
    },

    async reset(keyPrefix) {
      const others = Object.entries(store.getState()).filter(([key]) => !key.startsWith(keyPrefix));
      store.setState(Object.fromEntries(others), true);
      await database.run((sql) => sql`DELETE FROM keptValues WHERE instr(key, ${keyPrefix}) = 1`);
    },
  };
}
