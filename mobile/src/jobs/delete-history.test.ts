import { mkdtempDisposableSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { nodeSqlite } from '../../test/node-sqlite.ts';
import { addItem, emptyStorage } from '../../test/storage.ts';
import { draft } from '../storage/drafts.ts';
import { getItem } from '../storage/items.ts';
import { listReceipts } from '../storage/receipts.ts';
import { addReport, pendingReports } from '../storage/reports.ts';
import { LANGUAGE } from '../storage/settings.ts';
import { clearHistory, deleteItem, removeLeftovers } from './delete-history.ts';
import { insertJob, markEndedJobsSeen, pendingJobIds, saveResult } from './job-rows.ts';

async function withRunningEdit(itemId = 'edited') {
  const storage = await emptyStorage();
  await storage.files.write(`items/${itemId}/original.jpg`, 'photo');
  await storage.write((sql) =>
    insertJob(sql, { id: 'job', itemId, tool: 'edit', screen: '/edit', input: {} }),
  );
  return storage;
}

async function withFailedEdit() {
  const storage = await withRunningEdit();
  await storage.write((sql) => saveResult(sql, 'job', { status: 'failed' }));
  return storage;
}

test("deleting an item removes its files, and no other item's", async () => {
  const storage = await emptyStorage();
  await addItem(storage, 'kite');
  await addItem(storage, 'kite at dusk');

  await deleteItem(storage, 'kite');

  expect(storage.files.paths()).toEqual(['items/kite at dusk/photo.jpg']);
});

test('deleting an item has the server cancel its running job', async () => {
  const storage = await withRunningEdit('kite');
  await addItem(storage, 'kite');

  await deleteItem(storage, 'kite');

  expect(await storage.read(listReceipts)).toEqual([{ jobId: 'job', abandoned: 1 }]);
});

describe("the database's files", () => {
  let folder;
  beforeEach(() => {
    folder = mkdtempDisposableSync(join(tmpdir(), 'history-'));
  });
  afterEach(() => folder.remove());

  const filesHolding = (word) =>
    readdirSync(folder.path).filter((name) => readFileSync(join(folder.path, name)).includes(word));

  test.each([
    ['a deleted item', (storage) => deleteItem(storage, 'diary')],
    ['a cleared history', clearHistory],
  ])('hold no word of %s', async (_, remove) => {
    const storage = await emptyStorage(nodeSqlite(join(folder.path, 'history.db')));
    await addItem(storage, 'diary', { text: 'quokka' });

    await remove(storage);

    expect(filesHolding('quokka')).toEqual([]);
  });
});

test('Clear all works on a disk that has no room until the files are gone', async () => {
  const sqlite = nodeSqlite();
  const storage = await emptyStorage(sqlite);
  await addItem(storage, 'kite');
  const { getAllAsync } = sqlite;
  sqlite.getAllAsync = (statement, values) =>
    statement.includes('DELETE') && storage.files.paths().length > 0
      ? Promise.reject(new Error('database or disk is full'))
      : getAllAsync(statement, values);

  await clearHistory(storage);

  expect(await storage.read((sql) => getItem(sql, 'kite'))).toBeNull();
});

test('Clear all lets a job that is paid for, and not in History yet, go on with its files', async () => {
  const storage = await withRunningEdit();

  await clearHistory(storage);

  expect(await storage.read(pendingJobIds)).toEqual(['job']);
  expect(storage.files.paths()).toEqual(['items/edited/original.jpg']);
});

test('Clear all keeps a report that has not been sent', async () => {
  const storage = await emptyStorage();
  await addItem(storage, 'kite');
  const report = {
    id: 'r',
    itemId: 'kite',
    jobId: 'j',
    reason: 'other',
    comment: '',
    content: 'Text',
    mediaPath: null,
  };
  await storage.write((sql) => addReport(sql, report));

  await clearHistory(storage);

  expect(await storage.read(pendingReports)).toMatchObject([report]);
});

test('Clear all keeps the settings', async () => {
  const storage = await emptyStorage();
  await storage.values.set(LANGUAGE, 'tr');

  await clearHistory(storage);

  expect(storage.values.get(LANGUAGE)).toBe('tr');
});

test('Clear all removes drafts', async () => {
  const storage = await emptyStorage();
  const kept = draft('image', { prompt: '' });
  await storage.values.set(kept, { prompt: 'A secret' });

  await clearHistory(storage);

  expect(storage.values.get(kept)).toEqual({ prompt: '' });
});

test("a failed job's files go once the user has seen it fail", async () => {
  const storage = await withFailedEdit();
  await storage.write((sql) => markEndedJobsSeen(sql, 'edited'));

  await removeLeftovers(storage);

  expect(storage.files.paths()).toEqual([]);
});

test("a failed job's files stay until then, for Retry", async () => {
  const storage = await withFailedEdit();

  await removeLeftovers(storage);

  expect(storage.files.paths()).toEqual(['items/edited/original.jpg']);
});
