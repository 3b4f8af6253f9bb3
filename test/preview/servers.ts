import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { startDevBackend } from '../../dev/server/dev-backend.ts';
import { humanPace } from '../../dev/server/models/pace.ts';
import { createStorage } from '../support/storage.ts';

/** A dev backend on an empty database, and the preview: the one at PREVIEW_URL, or one of its own. */
export async function startServers() {
  const storage = await createStorage();
  const settings = {
    DATABASE_URL: storage.databaseUrl,
    MEDIA_DIR: storage.mediaDir,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'silent',
    DRAIN_SECONDS: '0',
  };
  const backend = await startDevBackend(settings, humanPace);
  const preview = process.env.PREVIEW_URL ? { url: process.env.PREVIEW_URL } : await startPreview();
  return {
    addresses: { previewUrl: preview.url, backendUrl: backend.url },
    async stop() {
      preview.metro?.kill();
      await backend.stop();
      await storage.remove();
    },
  };
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function startPreview() {
  const root = join(import.meta.dirname, '../..');
  const port = await freePort();
  const url = `http://localhost:${port}`;
  const metro = spawn(
    process.execPath,
    [join(root, 'node_modules/expo/bin/cli'), 'start', '--localhost', '--port', port],
    {
      cwd: join(root, 'dev/preview'),
      env: {
        ...process.env,
        NODE_ENV: 'development',
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  process.on('exit', () => metro.kill());

  while (!(await fetch(url).catch(() => null))) {
    if (metro.exitCode !== null) throw new Error('The preview did not start');
    await sleep(500);
  }
  return { url, metro };
}
