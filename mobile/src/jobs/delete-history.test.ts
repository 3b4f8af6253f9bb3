import { addItem, emptyStorage } from '../../test/storage.ts';
import { draft } from '../storage/drafts.ts';
import { listReceipts } from '../storage/receipts.ts';
import { addReport, pendingReports } from '../storage/reports.ts';
import { LANGUAGE } from '../storage/settings.ts';
import { clearHistory, deleteItem, removeLeftovers } from './delete-history.ts';
import { insertJob, markEndedJobsSeen, pendingJobs, saveResult } from './job-rows.ts';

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

test('Clear all lets a job that is paid for, and not in History yet, go on with its files', async () => {
  const storage = await withRunningEdit();

  await clearHistory(storage);

  expect(await storage.read(pendingJobs)).toHaveLength(1);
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
  await storage.write((sql) => markEndedJobsSeen(sql, '/edit'));

  await removeLeftovers(storage);

  expect(storage.files.paths()).toEqual([]);
});

test("a failed job's files stay until then, for Retry", async () => {
  const storage = await withFailedEdit();

  await removeLeftovers(storage);

  expect(storage.files.paths()).toEqual(['items/edited/original.jpg']);
});
