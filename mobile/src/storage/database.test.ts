import { nodeSqlite } from '../../test/node-sqlite.ts';
import { openDatabase } from './database.ts';

const FIRST = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept')";
const notesIn = (database) => database.run((sql) => sql`SELECT * FROM notes`);

test('an older database gets only the migrations that it lacks', async () => {
  const connection = nodeSqlite();
  await openDatabase(connection, [FIRST]);

  const database = await openDatabase(connection, [FIRST, 'ALTER TABLE notes ADD stars DEFAULT 0']);

  expect(await notesIn(database)).toEqual([{ text: 'kept', stars: 0 }]);
});

test('a migration that fails halfway changes nothing', async () => {
  const connection = nodeSqlite();

  await expect(openDatabase(connection, [FIRST, 'DELETE FROM notes; NOT SQL'])).rejects.toThrow();

  expect(await notesIn(await openDatabase(connection, [FIRST]))).toEqual([{ text: 'kept' }]);
});

test("a write made during another's failing transaction is kept", async () => {
  const database = await openDatabase(nodeSqlite(), [FIRST]);

  await Promise.allSettled([
    database.transaction(async (sql) => {
      await sql`DELETE FROM notes`;
      await sql`NOT SQL`;
    }),
    database.run((sql) => sql`INSERT INTO notes VALUES (${'typed'})`),
  ]);

  expect(await notesIn(database)).toEqual([{ text: 'kept' }, { text: 'typed' }]);
});
