import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';
import { codeOf, UNIQUE_VIOLATION } from '../../server/src/db/error-codes.ts';
import { databaseUnreachable } from '../../server/src/open-services.ts';

const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];

/** `DATABASE_URL`, or else where `psql postgres` goes: the local socket, as the system's user. */
export function postgresUrl(): string {
  const { DATABASE_URL, PGHOST, PGPORT = '5432', PGUSER = userInfo().username } = process.env;
  if (DATABASE_URL) return DATABASE_URL;
  const socket = SOCKET_FOLDERS.find((folder) => existsSync(`${folder}/.s.PGSQL.${PGPORT}`));
  const query = new URLSearchParams({ host: PGHOST ?? socket ?? 'localhost', user: PGUSER });
  return `postgresql://localhost:${PGPORT}/postgres?${query.toString()}`;
}

/** The address of another database on the same server. */
export function withDatabase(url: string, name: string): string {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

export async function runStatement(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

const NO_SUCH_DATABASE = '3D000';
const CREATED_MEANWHILE = ['42P04', UNIQUE_VIOLATION];
const ADVICE =
  'Start it and run `sudo -u postgres createuser --createdb $USER`, or set DATABASE_URL.';

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runStatement(url, 'select 1')
    .catch((error: unknown) => {
      if (codeOf(error) !== NO_SUCH_DATABASE) throw error;
      const name = pg.escapeIdentifier(decodeURIComponent(new URL(url).pathname.slice(1)));
      return runStatement(withDatabase(url, 'postgres'), `create database ${name}`);
    })
    .catch((error: unknown) => {
      if (!CREATED_MEANWHILE.includes(codeOf(error))) throw databaseUnreachable(error, ADVICE);
    });
}
