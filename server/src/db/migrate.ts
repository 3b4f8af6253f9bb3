import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';
import type { Database } from './database.ts';
import { credits } from './migrations/001-credits.ts';
import { identity } from './migrations/002-identity.ts';
import { billing } from './migrations/003-billing.ts';
import { jobs } from './migrations/004-jobs.ts';
import { media } from './migrations/005-media.ts';
import { reports } from './migrations/006-reports.ts';

function migration(statements: string): Migration {
  return {
    async up(db) {
      await sql.raw(statements).execute(db);
    },
  };
}

const MIGRATIONS = {
  '001-credits': migration(credits),
  '002-identity': migration(identity),
  '003-billing': migration(billing),
  '004-jobs': migration(jobs),
  '005-media': migration(media),
  '006-reports': migration(reports),
};

/** Brings the schema up to date, under a lock, so that several instances can start at once. */
export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error as Error;
}
