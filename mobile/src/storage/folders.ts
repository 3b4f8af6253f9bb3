import { randomUUID } from 'expo-crypto';
import type { Files } from '../device/files.ts';

export const ITEMS_FOLDER = 'items';
export const REPORTS_FOLDER = 'reports';
/** Emptied at each launch. For exports, and for work in progress that nothing refers to yet. */
export const SCRATCH_FOLDER = 'scratch';

/** All of an item's files are here, and no other item refers to them. */
export function itemFolder(itemId: string): string {
  return `${ITEMS_FOLDER}/${itemId}`;
}

/** With its dot. */
export function extensionOf(path: string): string {
  return path.slice(path.lastIndexOf('.'));
}

/** Copies a file into a folder under a new name, and returns the copy's path. */
export async function copyToFolder(files: Files, path: string, folder: string): Promise<string> {
  const copy = `${folder}/${randomUUID()}${extensionOf(path)}`;
  await files.copyIn(files.uri(path), copy);
  return copy;
}
