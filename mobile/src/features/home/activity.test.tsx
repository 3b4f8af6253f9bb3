import { screen, waitFor } from '@testing-library/react-native';
import { goBack, goTo, subscriber, tap, type } from '../../../test/app.tsx';
import { formRoute } from '../../results/writing/use-current-job.ts';

async function startDocument(app, notes) {
  await goTo(formRoute('document'));
  await type('Topic or notes', notes);
  await tap('Write · 6 credits');
  const job = await app.nextJob();
  await goBack();
  return job;
}

async function withTwoDocumentsRunning() {
  const app = await subscriber();
  await app.open();
  const older = await startDocument(app, 'Tides');
  const newer = await startDocument(app, 'Winds');
  return { app, older, newer };
}

describe('with two jobs of one tool', () => {
  test("the older one's row opens its own result", async () => {
    const { older } = await withTwoDocumentsRunning();
    older.succeed('The Moon pulls.');

    await tap('Document: Ready');

    expect(await screen.findByText(/The Moon pulls/)).toBeOnTheScreen();
  });

  test('a job that starts there takes over the screen', async () => {
    const { app, older } = await withTwoDocumentsRunning();
    older.fail();
    await tap("Document: Didn't finish");

    await tap('Retry · 6 credits');
    (await app.nextJob()).succeed('A second try.');

    expect(await screen.findByText(/A second try/)).toBeOnTheScreen();
  });

  test("seeing how one ended leaves the other's row", async () => {
    const { older, newer } = await withTwoDocumentsRunning();
    older.fail();
    newer.succeed('Warm air rises.');
    await screen.findByText("Document: Didn't finish");

    await tap('Document: Ready');
    await screen.findByText(/Warm air rises/);
    await goBack();

    await waitFor(() => expect(screen.queryByText('Document: Ready')).toBeNull());
    expect(screen.getByText("Document: Didn't finish")).toBeOnTheScreen();
  });
});

test('after a launch with no network, a running job says that it is reconnecting', async () => {
  const app = await subscriber();
  await app.open();
  await startDocument(app, 'Tides');
  await app.kill();
  await app.setOnline(false);

  await app.open();

  expect(await screen.findByText('Document: Reconnecting')).toBeOnTheScreen();
});
