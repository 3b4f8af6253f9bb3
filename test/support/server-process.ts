import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { DRIVER_SETTINGS } from './database.ts';
import { createStorage } from './storage.ts';

/** Runs an entry point as a process of its own, with no settings but these. */
export function spawnServer(entry, settings) {
  const env = { ...DRIVER_SETTINGS, ...settings };
  const child = spawn(process.execPath, [entry], { env });
  const exited = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (data) => (output += data));
  onTestFinished(() => kill('SIGKILL'));

  function kill(signal) {
    child.kill(signal);
    return exited;
  }

  /** Waits for output that matches, and returns the match. */
  async function printed(pattern) {
    while (!pattern.test(output)) {
      if (child.exitCode !== null) throw new Error(`The server stopped:\n${output}`);
      await Promise.race([once(child.stdout, 'data'), exited]);
    }
    return pattern.exec(output)[0];
  }
  return { exited, kill, printed, output: () => output };
}

/** The same once it listens, on a free port, with the storage given or its own. */
export async function startProcess(entry, settings, storage) {
  if (!storage) {
    storage = await createStorage();
    onTestFinished(storage.remove);
  }
  const { databaseUrl, mediaDir } = storage;
  const server = spawnServer(entry, {
    DATABASE_URL: databaseUrl,
    DATABASE_POOL_SIZE: '5',
    MEDIA_DIR: mediaDir,
    HOST: '127.0.0.1',
    PORT: '0',
    ...settings,
  });
  return { ...server, databaseUrl, mediaDir, url: await server.printed(/http:\/\/[\d.]+:\d+/) };
}
