import { sql } from 'kysely';
import type { Settings } from './config.ts';
import { openDatabase } from './db/database.ts';
import { migrate } from './db/migrate.ts';
import { StartupError } from './errors.ts';
import { openJobQueue } from './jobs/queue.ts';
import { openMedia } from './media/open-media.ts';
import { startMonitoring } from './monitoring/monitoring.ts';
import type { Services } from './services.ts';

export interface OpenServices extends Omit<Services, 'models' | 'billing' | 'limits'> {
  close: () => Promise<void>;
}

/** Opens the services that have no stand-in, and migrates the database. */
export async function openServices(
  settings: Settings,
  log: Services['log'],
): Promise<OpenServices> {
  const monitoring = await startMonitoring(settings.monitoring);
  const db = openDatabase(settings.server.DATABASE_URL, settings.server.DATABASE_POOL_SIZE);
  await sql`select 1`.execute(db).catch((error: unknown) => {
    throw databaseUnreachable(error, 'Check DATABASE_URL.');
  });
  await migrate(db);
  const media = await openMedia(settings.media, settings.s3);
  const queue = await openJobQueue(settings.server.DATABASE_URL, log);

  async function close() {
    await queue.close();
    await db.destroy();
    await monitoring.close();
  }
  return { db, queue, media, monitoring, log, now: () => new Date(), close };
}

export function databaseUnreachable(error: unknown, advice: string): StartupError {
  const { message, code } = error as NodeJS.ErrnoException;
  return new StartupError(`Cannot use PostgreSQL (${message || String(code)}). ${advice}`);
}
