import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { goBack, goTo, tap, type } from '../../../test/app.tsx';
import {
  DECK,
  editingSecondSlide,
  makeDeck,
  makeSlidesFromDocument,
} from '../../../test/presenting.ts';
import { deckOf } from '../../../test/sample-decks.ts';
import { reopenOffline, sharedMarkdown, titlesFoundBy } from '../../../test/writing.ts';

async function withDeck() {
  const app = await editingSecondSlide();
  (await makeDeck(app)).succeed(DECK);
  await screen.findByText('Welcome everyone.');
  return app;
}

describe('a deck', () => {
  test('the next slide comes with its own notes', async () => {
    await withDeck();

    await tap('Next slide');

    expect(screen.getByLabelText(/Slide 2: Moon\sGravity/)).toBeOnTheScreen();
    expect(screen.getByText('Point at the sky.')).toBeOnTheScreen();
  });

  test('iOS does not take a swipe to the previous slide for a swipe back', async () => {
    await withDeck();

    const [, page] = screen.root.queryAll(({ type }) => type === 'RNSScreenStack')[0].children;

    expect(page.props.fullScreenSwipeEnabled).toBe('false');
  });

  test("Copy gives a slide's words as they were typed", async () => {
    await withDeck();
    await tap('Edit');
    await type('Slide title', 'Save $5 [today]');
    await tap('Done');

    await tap('Copy');

    expect(setStringAsync.mock.lastCall[0]).toContain('Save $5 [today]');
  });

  test('an edit shows in the preview', async () => {
    const { device } = await withDeck();
    await tap('Edit');

    await type('Slide title', 'Spring tides');

    await waitFor(() =>
      expect(device.webViews.pages()).toContainEqual({
        html: expect.stringContaining('<h1>Spring tides'),
      }),
    );
  });

  test('History finds it by edited speaker notes', async () => {
    const app = await withDeck();
    await tap('Edit');

    await type('Speaker notes', 'Good evening.');

    expect(await titlesFoundBy(app, 'evening')).toEqual(['Tides']);
  });

  test('an export after a kill has the slides in their new order', async () => {
    const app = await withDeck();
    await tap('Slide 4: Coasts');
    await tap('Edit');
    await tap('Move earlier');

    await reopenOffline(app, /Tides/);
    await tap('Export');

    expect(await sharedMarkdown(app)).toMatch(/Moon.*Coasts.*Sun/s);
  });

  test('New starts from the form, not from the outline that was used', async () => {
    await withDeck();

    await tap('New');

    expect(screen.getByRole('button', { name: 'Make outline · Free' })).toBeOnTheScreen();
  });
});

describe('a deck that ends while the user is elsewhere', () => {
  test('uses up its outline', async () => {
    const job = await makeDeck(await editingSecondSlide());
    await goBack();

    job.succeed(DECK);
    await tap('Close');
    await goTo('/slides');

    expect(await screen.findByRole('button', { name: 'Make outline · Free' })).toBeOnTheScreen();
  });

  test('leaves a newer outline alone', async () => {
    const app = await editingSecondSlide();
    const job = await makeDeck(app);
    await makeSlidesFromDocument(app);
    await tap('Make outline · Free');
    (await app.nextJob()).succeed(deckOf({ title: 'Winds' }, {}, {}));
    await screen.findByText('Winds');
    await app.kill();
    await app.open();

    job.succeed(DECK);
    await tap('Slides: Ready');
    await tap('New');

    expect(await screen.findByText('Winds')).toBeOnTheScreen();
  });
});
