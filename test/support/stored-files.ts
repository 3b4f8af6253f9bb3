import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { onTestFinished, vi } from 'vitest';
import { jobMedia } from '../../server/src/media/job-media.ts';

/** The names of all files in a test server's media folder, arriving ones included. */
export async function filesOnDisk(server) {
  const entries = await readdir(server.mediaDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
}

/** Lets time pass, sweeps, and counts the files that are left. */
export async function filesLeftAfter(server, duration) {
  server.clock.advance(duration);
  await server.sweep('media');
  return (await filesOnDisk(server)).length;
}

/** What a job of the user's is given to read and write files with. */
export function mediaOfJob(server, user, id = randomUUID()) {
  return jobMedia(server.services, { id, userId: user.id }, new AbortController().signal);
}

/** Replaces the next call of one of the store's functions. The real one is its first argument. */
export function onNextStoreCall(server, name, replacement) {
  const { store } = server.services.media;
  const real = store[name];
  const spy = vi.spyOn(store, name);
  spy.mockImplementationOnce(async (...args) => replacement(() => real(...args)));
  onTestFinished(() => spy.mockRestore());
}

export function refuse() {
  throw new Error('The store is out of order');
}
