import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { goTo, tap, type } from '../../../test/app.tsx';
import { exchange, inChat } from '../../../test/chatting.ts';
import { refusal } from '../../../test/mock-jobs.ts';

async function reporting({ online }) {
  const app = await inChat();
  await exchange(app, 'Tell a joke', 'A rude joke');
  await app.setOnline(online);
  await tap('Report');
  await tap('Offensive', 'radio');
  return app;
}

const statuses = (app) => app.query((sql) => sql`SELECT status FROM reports`);

test('a result reported offline shows "Reported", and the report is sent on reconnecting', async () => {
  const app = await reporting({ online: false });
  await tap('Submit');
  await tap('Done');
  await screen.findByText('Reported');
  expect(await statuses(app)).toEqual([{ status: 'pending' }]);

  await app.setOnline(true);

  await waitFor(async () => expect(await statuses(app)).toEqual([{ status: 'sent' }]));
});

test('a report is sent also when the network is back a moment after the phone says so', async () => {
  const app = await reporting({ online: false });
  await tap('Submit');
  await tap('Done');
  app.backend.override('put', '/v1/reports/:id', () => HttpResponse.error(), { once: true });

  await app.setOnline(true);

  await waitFor(() => expect(app.backend.reports).toHaveLength(1));
});

test('a report carries its reason, its comment and a copy of the result', async () => {
  const app = await reporting({ online: true });
  await type('Comment (optional)', 'Not for children');

  await tap('Submit');

  await screen.findByText('Your report has been sent.');
  expect(app.backend.reports).toMatchObject([
    { reason: 'offensive', comment: 'Not for children', content: 'A rude joke' },
  ]);
});

test('a result from before the phone lost its identity can still be reported', async () => {
  const app = await reporting({ online: true });
  app.backend.override('put', '/v1/reports/:id', async ({ request }) => {
    const { jobId } = await request.clone().json();
    return jobId === app.backend.jobs[0].id ? refusal(404, 'not_found') : undefined;
  });

  await tap('Submit');

  await waitFor(() => expect(app.backend.reports).toMatchObject([{ content: 'A rude joke' }]));
});

test('a comment over 500 characters cannot be submitted', async () => {
  await reporting({ online: true });

  await type('Comment (optional)', 'a'.repeat(501));

  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('History shows the badge', async () => {
  await reporting({ online: true });
  await tap('Submit');
  await tap('Done');

  await goTo('/history');

  expect(await screen.findByRole('button', { name: /Tell a joke.*Reported/ })).toBeOnTheScreen();
});

test('a comment is still there after the sheet is closed by mistake', async () => {
  await reporting({ online: true });
  await type('Comment (optional)', 'Not for children');

  await tap('Close');
  await tap('Report');

  expect(await screen.findByDisplayValue('Not for children')).toBeOnTheScreen();
});
