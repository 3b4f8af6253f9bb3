import { deckOf } from '../../../test/sample-decks.ts';
import { deckMarkdown } from './deck-markdown.ts';

test('each slide is a section, with its notes quoted', () => {
  const deck = deckOf(
    { title: 'Tides', bullets: ['A tour'] },
    { title: 'Causes', bullets: ['Moon', 'Sun'], notes: 'Pause.' },
  );

  expect(deckMarkdown(deck)).toBe(
    '# Tides\n\nA tour\n\n***\n\n## Causes\n\n- Moon\n- Sun\n\n> Pause.\n',
  );
});

test("a slide's text is never read as markup", () => {
  expect(deckMarkdown(deckOf({ title: '<b> 2*3' }))).toBe('# \\<b> 2\\*3\n');
});
