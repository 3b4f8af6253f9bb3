import { wordCount } from '@multitool/contract';
import { expect, test } from 'vitest';
import { scriptedText, toolContext } from '../../../test/support/tool-context.ts';
import { document } from './document.ts';

const ESSAY = { type: 'essay', words: 500, notes: 'Tides' };

async function run(input, text) {
  const context = toolContext({ models: { text } });
  const result = await document({ ...ESSAY, ...input }, context);
  return { ...result, streamed: context.progress.text.mock.calls.join('') };
}

/** A model that writes a share of the words that it is asked for. */
function writerOf(word, share) {
  return {
    async write({ turns }) {
      const asked = /(\d+) words/.exec(turns.at(-1).text)?.[1] ?? 10;
      return { finish: 'stop', text: word.repeat(asked * share) };
    },
  };
}

test('the sections are streamed in order, and the plan is not', async () => {
  const { output, streamed } = await run({}, scriptedText('The plan', 'One', 'Two', 'Three'));

  expect(output).toBe('One\n\nTwo\n\nThree');
  expect(streamed).toBe(output);
});

test('a section is written with the notes, the plan and the sections before it in view', async () => {
  const text = scriptedText('The plan', 'One', 'Two', 'Three');

  await run({}, text);

  expect(text.requests[2].turns.map((turn) => turn.text)).toEqual([
    '{"notes":"Tides"}',
    'The plan',
    expect.stringContaining('section 1 of 3'),
    'One',
    expect.stringContaining('section 2 of 3'),
  ]);
});

test.each([
  [500, 'tide ', 1],
  [500, 'tide ', 1.5],
  [5000, 'tide ', 0.6],
  [5000, 'المد ', 0.7],
  [5000, '潮汐', 0.5],
])(
  '%i words of %j come out within 5%% from a model that writes %d of each length',
  async (words, word, share) => {
    const { output } = await run({ words }, writerOf(word, share));

    expect(wordCount(output) / words).toBeCloseTo(1, 1);
  },
);

test('a letter is asked for without headings', async () => {
  const text = scriptedText('Dear Sea');

  await run({ type: 'letter' }, text);

  expect(text.requests[0].instructions).toContain('It has no headings');
});

test('a section that reaches the length cap ends the document, which says so', async () => {
  const result = await run({}, scriptedText('The plan', 'One', { finish: 'length', text: 'Tw' }));

  expect(result).toMatchObject({ output: 'One\n\nTw', cutOff: true });
});

test('an empty section is a failure', async () => {
  await expect(run({}, scriptedText('The plan', 'One', ' '))).rejects.toMatchObject({
    code: 'failed',
  });
});
