import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { goBack, goTo, tap } from '../../test/app.tsx';
import { ask, exchange, inChat, send } from '../../test/chatting.ts';
import { refusal } from '../../test/mock-jobs.ts';

async function midAnswer() {
  const app = await inChat();
  const job = await ask(app);
  job.write('Tip 1. ');
  await screen.findByText('Tip 1.');
  return { app, job };
}

test('an answer whose connection drops goes on, with each word once', async () => {
  const { job } = await midAnswer();

  job.dropConnections();
  job.write('Tip 2.');

  expect(await screen.findByText('Tip 1. Tip 2.')).toBeOnTheScreen();
});

test('an answer that ends while the app is killed is waiting on Home at the next launch', async () => {
  const { app, job } = await midAnswer();
  await app.kill();
  job.succeed('Tip 1. Tip 2.');

  await app.open();
  await tap('Chat: Ready');

  expect(await screen.findByText('Tip 1. Tip 2.')).toBeOnTheScreen();
});

test('a start whose response is lost twice is charged once', async () => {
  const app = await inChat();
  app.backend.responsesToLose = 2;

  (await ask(app)).succeed('Blue');

  await screen.findByText('Blue');
  expect(app.backend.balance.allowanceRemaining).toBe(499);
});

test('Stop with no connection is carried out on reconnecting', async () => {
  const { app, job } = await midAnswer();
  await app.setOnline(false);
  await tap('Stop');

  await app.setOnline(true);

  await waitFor(() => expect(job.record.status).toBe('canceled'));
});

test('the server may erase an answer only once the phone has stored it', async () => {
  const { app, job } = await midAnswer();
  let storedByThen;
  app.backend.override('post', '/v1/jobs/:id/received', async () => {
    [{ result: storedByThen }] = await app.query((sql) => sql`SELECT result FROM jobs`);
  });

  job.succeed('Blue');

  await waitFor(() => expect(storedByThen).toContain('Blue'));
});

test('a result that the app cannot read is reported', async () => {
  const { app, job } = await midAnswer();
  const reportError = app.device.reportError.mockImplementation();

  job.succeed({ not: 'an answer' });

  await waitFor(() => expect(reportError).toHaveBeenCalled());
});

test('Home shows a job that is still running', async () => {
  await midAnswer();

  await goBack();

  expect(await screen.findByText('Chat: Working')).toBeOnTheScreen();
});

test('a screen reader is told when a job ends', async () => {
  const { job } = await midAnswer();

  job.succeed();

  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Chat: Ready'),
  );
});

test('a job that the server has forgotten is not bought again', async () => {
  const { app, job } = await midAnswer();

  app.backend.jobs.length = 0;
  job.dropConnections();

  await screen.findByText('This result is no longer on the server');
  expect(app.backend.jobs).toEqual([]);
});

test('a file that arrives after its item was deleted is not left behind', async () => {
  const app = await inChat();
  const slowFile = Promise.withResolvers();
  app.backend.override('get', '/media/:id/:file', () => slowFile.promise);
  const download = jest.spyOn(app.device.files, 'download');
  await exchange(app, 'Tea?', 'Boil the water.');
  await tap('Read aloud · 1 credit');
  const reading = await app.nextJob();
  reading.part(reading.file('part-1.wav'));
  await waitFor(() => expect(download).toHaveBeenCalled());
  await goTo('/history');
  await tap('Clear all');
  await waitFor(() => expect(reading.received).toBe(true));

  slowFile.resolve();
  await download.mock.results[0].value;

  await waitFor(() => expect(app.device.files.paths()).toEqual([]));
});

test('a daily limit says when it lifts', async () => {
  const app = await inChat();
  const retryAt = new Date('2027-01-08T09:30:00').toISOString();
  app.backend.override('put', '/v1/jobs/:id', () => refusal(429, 'daily_limit', { retryAt }));

  await send('Hello');

  expect(await screen.findByText(/It lifts on Jan 8, 2027 · 9:30 AM/)).toBeOnTheScreen();
});
