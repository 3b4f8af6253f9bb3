import { waitFor } from '@testing-library/react-native';
import { listHistory } from '../src/storage/history.ts';
import { tap } from './app.tsx';

/** Kills the app, and opens an item again from History with no connection. */
export async function reopenOffline(app, title) {
  await app.kill();
  await app.setOnline(false);
  await app.open('/history');
  await tap(title);
}

/** Takes Markdown from the export sheet, and gives the text of the file that is shared. */
export async function sharedMarkdown({ device: { dialogs, files } }) {
  await tap(/Markdown/);
  await waitFor(() => expect(dialogs.share).toHaveBeenCalled());
  const path = files.paths().find((stored) => files.uri(stored) === dialogs.share.mock.lastCall[0]);
  return String(await files.read(path));
}

export async function titlesFoundBy(app, query) {
  const entries = await app.query((sql) => listHistory(sql, { tool: null, query }));
  return entries.map(({ title }) => title);
}
