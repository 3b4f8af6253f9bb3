import { expect, test } from 'vitest';
import { question } from '../support/held-text.ts';
import { eventStream, loopbackProvider } from '../support/loopback-provider.ts';
import { loopbackRevenueCat, subscriptionRecord } from '../support/loopback-revenuecat.ts';
import { spawnServer, startProcess } from '../support/server-process.ts';
import { registerUser, request } from '../support/test-user.ts';

const MAIN = 'server/src/main.ts';

/** The production entry point, and a user whom RevenueCat knows as a subscriber. */
async function production(settings) {
  const asked = Promise.withResolvers();
  const gemini = await loopbackProvider(asked.resolve);
  const period = { current_period_starts_at: Date.now(), current_period_ends_at: Date.now() + 1e9 };
  const billing = await loopbackRevenueCat({ subscriptions: [subscriptionRecord(period)] });
  const server = await startProcess(MAIN, {
    ...gemini.geminiSettings,
    ...billing.settings,
    ...settings,
  });
  return { server, user: await registerUser(server.url), modelResponse: asked.promise };
}

async function inMidAnswer(settings) {
  const { server, user, modelResponse } = await production(settings);
  await user.request('POST', '/v1/account/sync');
  return { server, chat: await user.streamJob('chat', question()), model: await modelResponse };
}

test('production names each missing setting, and does not start', async () => {
  const server = spawnServer(MAIN, { REVENUECAT_PROJECT_ID: 'proj1' });

  expect(await server.exited).toBe(1);
  expect(server.output().match(/\w+(?= is not set)/g)).toEqual([
    'DATABASE_URL',
    'GEMINI_API_KEY',
    'REVENUECAT_API_KEY',
    'REVENUECAT_WEBHOOK_SECRET',
  ]);
});

test('production has no dev route', async () => {
  const { user } = await production();

  await expect(user.billing('subscribe', { plan: 'monthly' })).rejects.toThrow('not_found');
});

test("RevenueCat's webhook leads to a grant", async () => {
  const { server, user } = await production();
  const event = { id: 'event1', type: 'INITIAL_PURCHASE', app_user_id: user.id };

  await request(server.url, 'POST', '/v1/billing/webhook', { event }, { authorization: 'secret' });

  await expect.poll(user.credits).toBe(500);
});

test('SIGTERM lets a running answer finish', async () => {
  const { server, chat, model } = await inMidAnswer();
  const candidates = [{ content: { parts: [{ text: 'Light' }] }, finishReason: 'STOP' }];

  const exited = server.kill('SIGTERM');
  await server.printed(/draining/);
  model.end(eventStream({ candidates }).body);

  expect(await chat.ended()).toMatchObject({ status: 'succeeded', output: 'Light' });
  expect(await exited).toBe(0);
});

test('an answer that outlasts the drain is refunded before the process exits', async () => {
  const { server, chat } = await inMidAnswer({ DRAIN_SECONDS: '0' });

  await server.kill('SIGTERM');

  expect(await chat.ended()).toMatchObject({ status: 'failed', refundedCredits: 1 });
});
