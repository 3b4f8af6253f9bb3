import { useSyncExternalStore } from 'react';
import type { Kept } from './kept-values.ts';
import { useStorage } from './storage.ts';

export function useKept<Value>(kept: Kept<Value>): [Value, (value: Value) => Promise<void>] {
  const { values } = useStorage();
  const value = useSyncExternalStore(values.subscribe, () => values.get(kept));
  return [value, (next) => values.set(kept, next)];
}
