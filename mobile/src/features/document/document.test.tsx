import { screen } from '@testing-library/react-native';
import { inTool, tap, type } from '../../../test/app.tsx';
import { reopenOffline, sharedMarkdown, titlesFoundBy } from '../../../test/writing.ts';

const TWO_SECTIONS = '# Tides\n\n## Causes\n\nThe Moon pulls.\n\n## Effects\n\nHarbours fill.';

async function withNotes() {
  const app = await inTool('/document');
  await type('Topic or notes', 'Why tides differ');
  return app;
}

async function writing() {
  const app = await withNotes();
  await tap('Write · 6 credits');
  return { app, job: await app.nextJob() };
}

async function editing(text = TWO_SECTIONS) {
  const { app, job } = await writing();
  job.succeed(text);
  await tap('Edit');
  return app;
}

async function failedAfterTwoSections() {
  const { app, job } = await writing();
  job.write(TWO_SECTIONS);
  job.fail();
  await screen.findByText("We couldn't finish this");
  return app;
}

describe('writing', () => {
  test('the type and the length go out as they were chosen', async () => {
    const app = await withNotes();

    await tap('Letter', 'radio');
    await tap('Shorter');
    await tap('Write · 6 credits');

    expect((await app.nextJob()).input).toEqual({
      type: 'letter',
      words: 750,
      notes: 'Why tides differ',
    });
  });

  test('a section is shown while it streams', async () => {
    const { job } = await writing();

    job.write('## Causes\n\nThe Moon');

    expect(await screen.findByText(/The Moon/)).toBeOnTheScreen();
  });

  test('a failure after two sections keeps them', async () => {
    await failedAfterTwoSections();

    expect(screen.getByText(/Harbours fill/)).toBeOnTheScreen();
  });

  test('a failure after two sections is marked incomplete, with its refund', async () => {
    await failedAfterTwoSections();

    expect(screen.getByText('Incomplete · 6 credits refunded')).toBeOnTheScreen();
  });

  test('a retry leaves the incomplete document in History', async () => {
    const app = await failedAfterTwoSections();

    await tap('Retry · 6 credits');
    (await app.nextJob()).succeed('# Whole tides');
    await screen.findByText(/Whole tides/);

    expect(await titlesFoundBy(app, 'tides')).toEqual(['Whole tides', 'Tides']);
  });

  test('New brings back the form', async () => {
    (await writing()).job.succeed(TWO_SECTIONS);

    await tap('New');

    expect(screen.getByDisplayValue('Why tides differ')).toBeOnTheScreen();
  });
});

describe('editing', () => {
  test('an export after a kill has what was typed', async () => {
    const app = await editing();
    await type('Text of section 2', 'The Sun pulls too.');

    await reopenOffline(app, /Tides/);
    await tap('Export');

    expect(await sharedMarkdown(app)).toContain('## Causes\n\nThe Sun pulls too.\n\n## Effects');
  });

  test('History finds the new words, and no longer the old', async () => {
    const app = await editing();

    await type('Text of section 2', 'The **Sun** pulls too.');

    expect(await titlesFoundBy(app, 'sun pulls')).toEqual(['Tides']);
    expect(await titlesFoundBy(app, 'moon')).toEqual([]);
  });

  test('a new title renames the item', async () => {
    const app = await editing();

    await type('Heading 1', 'Spring tides');

    expect(await titlesFoundBy(app, '')).toEqual(['Spring tides']);
  });

  test('a letter is named by its subject line', async () => {
    const app = await editing('**Broken heating**\n\nDear Ms Okafor,');

    expect(await titlesFoundBy(app, '')).toEqual(['Broken heating']);
  });

  test('text that could not be saved stays in its field', async () => {
    const { device } = await editing();
    device.reportError.mockImplementation();
    await device.sqlite.execAsync(
      "CREATE TRIGGER fullDisk BEFORE UPDATE ON items BEGIN SELECT RAISE(FAIL, 'full'); END",
    );

    await type('Text of section 2', 'The Sun pulls too.');
    await tap('Done');

    await screen.findByText(/That didn't work/);
    expect(screen.getByDisplayValue('The Sun pulls too.')).toBeOnTheScreen();
  });
});
