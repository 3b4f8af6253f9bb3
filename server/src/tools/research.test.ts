import { describe, expect, test } from 'vitest';
import { toolContext } from '../../../test/support/tool-context.ts';
import { providerError } from '../models/provider-errors.ts';
import { research } from './research.ts';

const source = (name) => ({ title: name, url: `https://example.org/${name}` });

function found(name, changes) {
  const text = `About ${name}.`;
  const sources = [source(name)];
  const supports = [{ end: text.length, sources }];
  return { text, sources, supports, searches: 1, suggestions: `<a>${name}</a>`, ...changes };
}

function stepOf({ question, findings, review }) {
  if (review) return 'report';
  if (findings) return 'review';
  return question ? 'search' : 'plan';
}

/** Starts Research on tea. Each step's reply can be replaced, and `asked` keeps its requests. */
function start(depth, replacements) {
  const steps = {
    plan: () => ({ text: 'green\nblack\nwhite\nmint' }),
    search: ({ question }) => found(question),
    review: () => ({ text: 'They agree.' }),
    report: () => ({ text: 'It is good [1].' }),
    ...replacements,
  };
  const asked = { plan: [], search: [], review: [], report: [] };
  async function answer(request) {
    const material = JSON.parse(request.prompt);
    asked[stepOf(material)].push({ ...request, ...material });
    const reply = await steps[stepOf(material)](material);
    return { finish: 'stop', sources: [], supports: [], searches: 0, ...reply };
  }
  const context = toolContext({ models: { search: { answer }, text: undefined } });
  const result = research({ topic: 'tea', depth }, context);
  return { result, asked, stages: () => context.progress.stage.mock.calls.flat() };
}

async function run(depth, replacements) {
  const { result, ...rest } = start(depth, replacements);
  return { ...(await result), ...rest };
}

describe('Standard', () => {
  test('searches, reads and then writes', async () => {
    const { stages } = await run('standard');

    expect(stages()).toEqual(['searching', 'reading', 'writing']);
  });

  test('the writer gets the marked findings with their review', async () => {
    const { asked } = await run('standard');

    expect(asked.report).toMatchObject([{ findings: ['About tea.[1]'], review: 'They agree.' }]);
  });

  test('an address that the model only names is no source', async () => {
    const report = () => ({ text: 'It is good [1]. See https://invented.example [2].' });

    const { output } = await run('standard', { report });

    expect(output.citations).toEqual([{ index: 1, ...source('tea') }]);
  });

  test('what the writer finds for itself is cited too', async () => {
    const { output } = await run('standard', { report: () => found('milk') });

    expect(output).toMatchObject({ text: 'About milk.[1]', citations: [source('milk')] });
  });

  test('a search that retrieves nothing is a failure', async () => {
    const search = () => ({ text: 'From memory, tea is good.' });

    await expect(run('standard', { search })).rejects.toMatchObject({ code: 'failed' });
  });

  test('a report that cites nothing is a failure', async () => {
    const report = () => ({ text: 'It is good.' });

    await expect(run('standard', { report })).rejects.toMatchObject({ code: 'failed' });
  });

  test('a report that reaches the length cap says so', async () => {
    const report = () => ({ text: 'It is good [1]. And', finish: 'length' });

    expect((await run('standard', { report })).cutOff).toBe(true);
  });
});

describe('Deep', () => {
  const failingFor = (questions) => ({
    search: ({ question }) =>
      questions.includes(question) ? Promise.reject(providerError(429)) : found(question),
  });

  test('its questions are searched side by side', async () => {
    const { asked } = start('deep', { search: () => Promise.withResolvers().promise });

    await expect
      .poll(() => asked.search.map(({ question }) => question))
      .toEqual(['green', 'black', 'white', 'mint']);
  });

  test('a long plan still makes four searches', async () => {
    const { asked } = await run('deep', { plan: () => ({ text: 'why?\n'.repeat(30) }) });

    expect(asked.search).toHaveLength(4);
  });

  test('a mark in the report leads to the source of its finding', async () => {
    const { output } = await run('deep', { report: () => ({ text: 'Mint [4], black [2].' }) });

    expect(output.text).toBe('Mint [1], black [2].');
    expect(output.citations).toMatchObject([source('mint'), source('black')]);
  });

  test.each([
    [2, 2],
    [3, 0],
  ])('after %i searches a question, the writer has %i', async (searches, left) => {
    const { asked } = await run('deep', {
      search: ({ question }) => found(question, { searches }),
    });

    expect(asked.report[0].maxSearches).toBe(left);
  });

  test('the suggestions of every search come with the report', async () => {
    const { output } = await run('deep');

    expect(output.searchSuggestions.join('')).toBe(
      '<a>green</a><a>black</a><a>white</a><a>mint</a>',
    );
  });

  test('a report can do without one search', async () => {
    const { asked } = await run('deep', failingFor(['black']));

    expect(asked.report[0].findings).toHaveLength(3);
  });

  test('with half of its searches lost, it fails for their reason', async () => {
    await expect(run('deep', failingFor(['black', 'mint']))).rejects.toMatchObject({
      code: 'busy',
    });
  });

  test('one refused search refuses the whole', async () => {
    const search = ({ question }) => found(question, question === 'mint' && { finish: 'blocked' });

    await expect(run('deep', { search })).rejects.toMatchObject({ code: 'refused' });
  });
});
