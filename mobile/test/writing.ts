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

/** Waits for the share sheet, and gives the file that it was handed. */
export async function sharedFile({ device: { dialogs, files } }) {
  await waitFor(() => expect(dialogs.share).toHaveBeenCalled());
  const path = dialogs.share.mock.lastCall[0].replace(files.uri(''), '');
  return { name: path.split('/').at(-1), bytes: await files.read(path) };
}

/** Takes Markdown from the export sheet, and gives the text of the file that is shared. */
export async function sharedMarkdown(app) {
  await tap(/Markdown/);
  return String((await sharedFile(app)).bytes);
}

export async function titlesFoundBy(app, query) {
  const entries = await app.query((sql) => listHistory(sql, { tool: null, query }));
  return entries.map(({ title }) => title);
}
