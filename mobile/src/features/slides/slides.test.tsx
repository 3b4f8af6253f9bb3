import { screen, waitFor } from '@testing-library/react-native';
import { subscriber, tap, type } from '../../../test/app.tsx';
import { refusal } from '../../../test/mock-jobs.ts';
import { deckOf } from '../../../test/sample-decks.ts';
import { reopenOffline, sharedMarkdown, titlesFoundBy } from '../../../test/writing.ts';

const DECK = deckOf(
  { title: 'Tides', notes: 'Welcome everyone.' },
  { title: 'Moon', bullets: ['Gravity'], notes: 'Point at the sky.' },
  { title: 'Sun' },
  { title: 'Coasts' },
);

async function withNotes(options) {
  const app = await subscriber(options);
  await app.open('/slides');
  await type('Topic or notes', 'Why tides differ');
  return app;
}

async function editingSecondSlide() {
  const app = await withNotes();
  await tap('Make outline · Free');
  (await app.nextJob()).succeed(DECK);
  await tap('Slide 2: Moon');
  return app;
}

async function makeDeck(app) {
  await tap('Make deck · 8 credits');
  return app.nextJob();
}

const titlesSent = async (app) => (await makeDeck(app)).input.outline.map(({ title }) => title);

async function withDeck() {
  const app = await editingSecondSlide();
  (await makeDeck(app)).succeed(DECK);
  await screen.findByText('Welcome everyone.');
  return app;
}

describe('asking for an outline', () => {
  test('the count and the tone go out as they were chosen', async () => {
    const app = await withNotes();

    await tap('More slides');
    await tap('Academic', 'radio');
    await tap('Make outline · Free');

    expect((await app.nextJob()).input).toMatchObject({ slideCount: 9, tone: 'academic' });
  });

  test('it takes a balance that could pay for the deck', async () => {
    await withNotes({ credits: 7 });

    await tap('Make outline · Free');

    expect(await screen.findByText(/This needs 8 credits/)).toBeOnTheScreen();
  });

  test("with the day's outlines used up, the user can write their own", async () => {
    const app = await withNotes();
    app.backend.override('put', '/v1/jobs/:id', () => refusal(429, 'daily_limit'));

    await tap('Make outline · Free');
    await tap('Write my own outline');

    expect(screen.getAllByText('Untitled slide')).toHaveLength(3);
  });
});

describe('an outline', () => {
  test('a slide can be moved', async () => {
    const app = await editingSecondSlide();

    await tap('Move later');

    expect(await titlesSent(app)).toEqual(['Tides', 'Sun', 'Moon', 'Coasts']);
  });

  test('a slide can be added', async () => {
    const app = await editingSecondSlide();

    await tap('Add a slide after this one');
    await type('Slide title', 'Wind');

    expect(await titlesSent(app)).toEqual(['Tides', 'Moon', 'Wind', 'Sun', 'Coasts']);
  });

  test('a slide can be deleted, down to three', async () => {
    const app = await editingSecondSlide();

    await tap('Delete slide');

    await screen.findByRole('button', { name: 'Delete slide', disabled: true });
    expect(await titlesSent(app)).toEqual(['Tides', 'Sun', 'Coasts']);
  });

  test('a pasted list becomes points', async () => {
    const app = await editingSecondSlide();

    await type('Point 2', '- Near side\r\n\r\n• Far side\n');

    expect((await makeDeck(app)).input.outline[1].bullets).toEqual([
      'Gravity',
      'Near side',
      'Far side',
    ]);
  });

  test.each([
    ['Slide title', 'Give this slide a title.', ' '],
    ['Point 1', '1 character too many', 'a'.repeat(301)],
    ['Point 1', 'A slide holds at most 12 points.', 'a\n'.repeat(13)],
  ])('a fault in %s holds the deck back: %s', async (field, cause, text) => {
    await editingSecondSlide();

    await type(field, text);

    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Make deck · 8 credits' })).toBeDisabled();
  });

  test('its edits survive a kill', async () => {
    const app = await editingSecondSlide();
    await type('Slide title', 'The Moon pulls');

    await app.kill();
    await app.open('/slides');

    expect(await titlesSent(app)).toEqual(['Tides', 'The Moon pulls', 'Sun', 'Coasts']);
  });

  test('its edits survive a deck that fails', async () => {
    const app = await editingSecondSlide();
    await type('Slide title', 'The Moon pulls');

    (await makeDeck(app)).fail();

    await screen.findByText('8 credits refunded');
    expect(screen.getByText('The Moon pulls')).toBeOnTheScreen();
  });
});

describe('a deck', () => {
  test('the next slide comes with its own notes', async () => {
    await withDeck();

    await tap('Next slide');

    expect(screen.getByLabelText(/Slide 2: Moon\sGravity/)).toBeOnTheScreen();
    expect(screen.getByText('Point at the sky.')).toBeOnTheScreen();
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

  test('a new order survives a kill, and is what gets exported', async () => {
    const app = await withDeck();
    await tap('Slide 4: Coasts');
    await tap('Edit');
    await tap('Move earlier');

    await reopenOffline(app, /Tides/);
    await tap('Export');

    expect(await sharedMarkdown(app)).toMatch(/Moon.*Coasts.*Sun/s);
  });

  test('New starts from the form, and not from the outline that was used', async () => {
    await withDeck();

    await tap('New');

    expect(screen.getByRole('button', { name: 'Make outline · Free' })).toBeOnTheScreen();
  });
});
