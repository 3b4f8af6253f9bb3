import { screen, waitFor } from '@testing-library/react-native';
import { goBack, goTo, tap, type } from '../../../test/app.tsx';
import { refusal } from '../../../test/mock-jobs.ts';
import {
  DECK,
  editingSecondSlide,
  makeDeck,
  makeSlidesFromDocument,
  withNotes,
} from '../../../test/presenting.ts';

const titlesSent = async (app) => (await makeDeck(app)).input.outline.map(({ title }) => title);

describe('asking for an outline', () => {
  test('the count and the tone go out as they were chosen', async () => {
    const app = await withNotes();

    await tap('More slides');
    await tap('Academic', 'radio');
    await tap('Make outline · Free');

    expect((await app.nextJob()).input).toMatchObject({ slideCount: 9, tone: 'academic' });
  });

  test("the deck's price is shown beforehand", async () => {
    await withNotes();

    expect(screen.getByText(/The deck costs 8 credits/)).toBeOnTheScreen();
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

  test('a slide can be deleted', async () => {
    const app = await editingSecondSlide();

    await tap('Delete slide');

    expect(await titlesSent(app)).toEqual(['Tides', 'Sun', 'Coasts']);
  });

  test('the last three slides cannot be deleted', async () => {
    await editingSecondSlide();

    await tap('Delete slide');

    await waitFor(() => expect(screen.getByLabelText('Delete slide')).toBeDisabled());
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

describe('an outline that arrives while the user is on Home', () => {
  async function readyOnHome() {
    const app = await withNotes();
    await tap('Make outline · Free');
    const job = await app.nextJob();
    await goBack();
    job.succeed(DECK);
    await screen.findByText('Slides: Ready');
    return app;
  }

  test('is kept when its row is closed', async () => {
    await readyOnHome();

    await tap('Close');
    await goTo('/slides');

    expect(await screen.findByText('Moon')).toBeOnTheScreen();
  });

  test('leaves Home once another has replaced it', async () => {
    const app = await readyOnHome();
    await makeSlidesFromDocument(app);
    await tap('Make outline · Free');
    await app.nextJob();

    await app.kill();
    await app.open();

    expect(await screen.findAllByText(/^Slides: /)).toHaveLength(1);
  });
});
