import { wordCount } from '@multitool/contract';
import { expect, test } from 'vitest';
import { serverForFile } from '../support/test-server.ts';
import { scriptedText } from '../support/tool-context.ts';

const server = serverForFile();

const INPUTS = {
  research: (topic) => ({ topic, depth: 'deep' }),
  document: (notes) => ({ notes, type: 'report', words: 3000 }),
  slides: (notes) => ({
    notes,
    step: 'deck',
    tone: 'friendly',
    outline: Array(3).fill({ title: 'Tides', bullets: [] }),
  }),
};
const TOOLS = Object.keys(INPUTS);

const run = async (tool, prompt) => (await server.subscriber()).runJob(tool, INPUTS[tool](prompt));

test('a document that fails after section 2 of 6 keeps its text, with spend and refund listed', async () => {
  server.useModels({ text: scriptedText('The plan', 'One', 'Two', new Error('Hung up')) });
  const user = await server.subscriber();

  const job = await user.runJob('document', INPUTS.document('Tides'));

  expect(job).toMatchObject({ status: 'failed', output: 'One\n\nTwo\n\n' });
  expect((await user.ledger()).slice(0, 2)).toMatchObject([
    { type: 'refund', amount: 6 },
    { type: 'spend', amount: -6 },
  ]);
});

test('a sample document has the length that was asked for', async () => {
  const { output } = await run('document', 'Tides');

  expect(wordCount(output) / 3000).toBeCloseTo(1, 1);
});

test.each(TOOLS)(
  'the sample of %s says that it is one, in the language of its prompt',
  async (tool) => {
    expect(JSON.stringify((await run(tool, 'Tides')).output)).toContain('This is a sample');
    expect(JSON.stringify((await run(tool, 'المد')).output)).toContain('هذا نص تجريبي');
  },
);

test.each(TOOLS)('the sample of %s can be made to refuse', async (tool) => {
  expect(await run(tool, '#refuse')).toMatchObject({ errorCode: 'refused', output: null });
});
