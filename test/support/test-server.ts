import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll } from 'vitest';
import { DEV_LIMITS } from '../../dev/server/dev-limits.ts';
import { fakeModels } from '../../dev/server/models/fake-models.ts';
import { instantPace } from '../../dev/server/models/pace.ts';
import { buildServer } from '../../server/src/build-server.ts';
import { openDatabase } from '../../server/src/db/database.ts';
import { migrate } from '../../server/src/db/migrate.ts';
import { createLog } from '../../server/src/log.ts';
import { MediaSettings } from '../../server/src/media/media-settings.ts';
import { openMedia } from '../../server/src/media/open-media.ts';
import { NO_MONITORING } from '../../server/src/monitoring/monitoring.ts';
import { SWEEPS } from '../../server/src/sweeps.ts';
import { testClock } from './clock.ts';
import { createDatabase } from './database.ts';
import { registerUser, request } from './test-user.ts';

export function serverForFile({ models, limits, ...overrides } = {}) {
  const server = { clock: testClock(), logs: [] };
  let stop;
  beforeAll(async () => {
    const database = await createDatabase();
    const mediaDir = await mkdtemp(join(tmpdir(), 'multitool-media-'));
    const db = openDatabase(database.url);
    await migrate(db);
    const services = {
      db,
      models: { ...fakeModels(instantPace), ...models },
      media: await openMedia(MediaSettings.parse({ MEDIA_DIR: mediaDir })),
      monitoring: NO_MONITORING,
      limits: { ...DEV_LIMITS, ...limits },
      log: createLog('info', { write: (line) => server.logs.push(JSON.parse(line)) }),
      now: server.clock.now,
      ...overrides,
    };
    const app = await buildServer(services);
    const url = await app.listen({ host: '127.0.0.1', port: 0 });
    Object.assign(server, {
      url,
      db,
      services,
      mediaDir,
      databaseUrl: database.url,
      request: (...parts) => request(url, ...parts),
      newUser: (install) => registerUser(url, install),
      sweep: (name) => SWEEPS[name].run(services),
    });
    stop = async () => {
      await app.close();
      await db.destroy();
      await database.drop();
      await rm(mediaDir, { recursive: true });
    };
  });
  afterAll(() => stop());
  return server;
}
