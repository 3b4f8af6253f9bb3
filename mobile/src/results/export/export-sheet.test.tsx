import { act, screen, waitFor } from '@testing-library/react-native';
import { newUser, tap } from '../../../test/app.tsx';
import { partOf } from '../../../test/office-file.ts';
import { deckOf } from '../../../test/sample-decks.ts';
import { sharedFile } from '../../../test/writing.ts';
import { offerExport } from './offer-export.ts';
import { articleOffer, deckOffer } from './offers.ts';

const article = () => articleOffer({ title: 'Tides', text: '# High water' });
const deck = () => deckOffer(deckOf({ title: 'Tides', bullets: ['High water'] }));
const textOffer = (make, title = 'Tides') => ({ title, formats: [{ extension: 'txt', make }] });

async function openSheetOffline(offer) {
  const app = await newUser();
  await app.setOnline(false);
  await app.open();
  await act(() => offerExport(offer));
  app.device.reportError.mockImplementation();
  return app;
}

test.each([
  ['an article', /PDF/, 'Tides.pdf', article, String],
  ['an article', /Markdown/, 'Tides.md', article, String],
  ['an article', /Word/, 'Tides.docx', article, (file) => partOf(file, 'word/document.xml')],
  ['a deck', /PDF/, 'Tides.pdf', deck, String],
  ['a deck', /Markdown/, 'Tides.md', deck, String],
  ['a deck', /PowerPoint/, 'Tides.pptx', deck, (file) => partOf(file, 'ppt/slides/slide1.xml')],
])('offline, %s is shared as %s', async (_, format, name, offer, read) => {
  const app = await openSheetOffline(offer());

  await tap(format);

  const file = await sharedFile(app);
  expect(file.name).toBe(name);
  expect(await read(file.bytes)).toContain('High water');
});

test('a title with nothing safe in it gives an untitled file', async () => {
  const app = await openSheetOffline(textOffer(() => 'High water', '../..'));

  await tap(/Text/);

  expect((await sharedFile(app)).name).toBe('Untitled.txt');
});

test('the sheet closes once the file is shared', async () => {
  await openSheetOffline(article());

  await tap(/Markdown/);

  await waitFor(() => expect(screen.queryByRole('heading', { name: 'Export' })).toBeNull());
});

test('a file that is being made takes no second tap', async () => {
  const content = Promise.withResolvers();
  await openSheetOffline(textOffer(() => content.promise));

  await tap(/Text/);

  expect(await screen.findByRole('button', { name: /Preparing the file/ })).toBeDisabled();
});

test('a full phone is named as the cause', async () => {
  const app = await openSheetOffline(article());
  app.device.files.full = true;

  await tap(/Markdown/);

  expect(await screen.findByText('Your phone is out of space')).toBeVisible();
});

test('a failed export can be tried again', async () => {
  const make = jest.fn(() => 'High water').mockRejectedValueOnce(new Error('Broken'));
  const app = await openSheetOffline(textOffer(make));
  await tap(/Text/);
  await screen.findByText("The file couldn't be made");

  await tap(/Text/);

  expect((await sharedFile(app)).name).toBe('Tides.txt');
});
