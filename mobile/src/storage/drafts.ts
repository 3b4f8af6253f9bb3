import { useAttempt } from '../ui/use-attempt.ts';
import type { Kept } from './kept-values.ts';
import { useStorage, type Storage } from './storage.ts';
import { useKept } from './use-kept.ts';

const DRAFTS = 'drafts';

/**
 * What a user has put into a screen, which survives the paywall, a reload and a crash.
 * Its key is also the folder for its files. A draft that belongs to an item is named by the item's id.
 */
export function draft<Fields extends object>(name: string, initial: Fields): Kept<Fields> {
  return { key: `${DRAFTS}/${name}`, initial };
}

/** Gives the function that changes a draft, without rendering again at each change. */
export function useDraftUpdate<Fields extends object>(
  kept: Kept<Fields>,
): (changes: Partial<Fields>) => void {
  const { values } = useStorage();
  const attempt = useAttempt();
  return (changes) => attempt(() => values.set(kept, { ...values.get(kept), ...changes }));
}

export function useDraft<Fields extends object>(
  kept: Kept<Fields>,
): [Fields, (changes: Partial<Fields>) => void] {
  return [useKept(kept)[0], useDraftUpdate(kept)];
}

export async function discardDraft(
  { values, files }: Storage,
  { key }: { key: string },
): Promise<void> {
  files.remove(key);
  await values.reset(key);
}

export function discardAllDrafts(storage: Storage): Promise<void> {
  return discardDraft(storage, { key: DRAFTS });
}
