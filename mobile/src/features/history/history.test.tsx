import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import { goTo, newUser, tap, type } from '../../../test/app.tsx';
import { exchange, inChat } from '../../../test/chatting.ts';
import { addItem } from '../../../test/storage.ts';

async function threeItems() {
  const app = await newUser();
  const storage = { write: app.query, files: app.device.files };
  await addItem(storage, 'Tides');
  await addItem(storage, 'Kite', { tool: 'image', at: subDays(new Date(), 1) });
  await addItem(storage, 'Waltz', { tool: 'music', at: new Date('2026-03-05T12:00:00') });
  await app.open('/history');
  await screen.findByText('Tides');
  return app;
}

const shownTitles = () =>
  screen.queryAllByText(/^(Tides|Kite|Waltz)$/).map((text) => text.children[0]);
const listShows = (...titles) => waitFor(() => expect(shownTitles()).toEqual(titles));

test('deleting one of three items and then Clear all leaves no item and no file', async () => {
  const app = await threeItems();

  // The swipe needs real layout, so it is made in the end-to-end tests.
  await fireEvent(screen.getByRole('button', { name: /Tides/ }), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await listShows('Kite', 'Waltz');
  await tap('Clear all');

  await screen.findByText('No items yet');
  expect(app.device.files.paths()).toEqual([]);
});

test('Clear all deletes nothing unless it is confirmed', async () => {
  const app = await threeItems();
  app.device.dialogs.confirm.mockResolvedValue(false);

  await tap('Clear all');

  expect(await app.query((sql) => sql`SELECT id FROM items`)).toHaveLength(3);
});

test('items are grouped by day', async () => {
  await threeItems();

  const headings = screen.getAllByRole('heading').map((heading) => heading.children[0]);

  expect(headings).toEqual(['History', 'Today', 'Yesterday', 'Mar 5, 2026']);
});

test("a filter shows one tool's items", async () => {
  await threeItems();

  await tap('Image', 'radio');

  await listShows('Kite');
});

test('a word from an early answer finds its conversation, which opens offline', async () => {
  const app = await inChat();
  await exchange(app, 'Name a fruit', 'Pomegranate');
  await exchange(app, 'Name a nut', 'Pecan');
  await app.setOnline(false);
  await goTo('/history');
  await type('Search history', 'walnut');
  await screen.findByText('Nothing found');

  await type('Search history', 'granate');
  await tap(/Name a fruit/);

  expect(await screen.findByText('Name a nut')).toBeOnTheScreen();
});
