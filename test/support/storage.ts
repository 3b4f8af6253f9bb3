import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDatabase } from './database.ts';

/** All that a server keeps: an empty database and an empty media folder. */
export async function createStorage() {
  const database = await createDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), 'multitool-media-'));
  async function remove() {
    await database.drop();
    await rm(mediaDir, { recursive: true, force: true });
  }
  return { databaseUrl: database.url, mediaDir, remove };
}
