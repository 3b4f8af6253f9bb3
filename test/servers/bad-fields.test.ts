import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { revenueCatWebhook } from '../../server/src/billing/revenuecat/webhook.ts';
import { jobInputs, TOOL_NAMES } from '../support/job-inputs.ts';
import { jpeg, silence } from '../support/sample-files.ts';
import { serverForFile } from '../support/test-server.ts';

const server = serverForFile({ webhook: { ...revenueCatWebhook(''), isGenuine: () => true } });

/** No field takes any of these. */
const BAD_VALUES = [
  true,
  -1,
  1e300,
  [[]],
  { toString: 1 },
  'a'.repeat(200_001),
  // Accents in the order that is slowest to normalize.
  'a' + '\u0301'.repeat(150_000) + '\u0316'.repeat(150_000),
];
/** Some fields take these, and PostgreSQL does not take them everywhere. */
const AWKWARD_VALUES = [null, '', 'a\0b', 'a\uD83D'];

/** A copy of a value for each field inside it, with that field replaced. */
function withEachField(value, replacement) {
  if (typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, field]) =>
    [replacement, ...withEachField(field, replacement)].map((changed) =>
      Object.assign(structuredClone(value), { [key]: changed }),
    ),
  );
}

async function statusesFor(user, [method, path, body], values) {
  const statuses = new Set();
  for (const changed of values.flatMap((value) => withEachField(body, value))) {
    statuses.add((await user.request(method, path.replace(':id', randomUUID()), changed)).status);
  }
  return [...statuses];
}

async function validJob(user, tool) {
  const [photo, recording] = [await user.upload(await jpeg()), await user.upload(await silence(1))];
  const input = jobInputs({ text: 'Tides', photoId: photo.id, recordingId: recording.id })[tool];
  return ['PUT', '/v1/jobs/:id', { tool, input, locale: 'en' }];
}

const id = randomUUID();
const OTHER_REQUESTS = [
  ['POST', '/v1/installs', { installId: id, locale: 'en' }],
  ['PUT', '/v1/reports/:id', { jobId: id, reason: 'other', comment: 'Rude', content: 'Tides' }],
  ['POST', '/v1/billing/webhook', { event: { id, type: 'RENEWAL' } }],
];

test.each(TOOL_NAMES)('a bad value in any field of a %s job is refused', async (tool) => {
  const user = await server.subscriber();

  expect(await statusesFor(user, await validJob(user, tool), BAD_VALUES)).toEqual([400]);
});

test.each(OTHER_REQUESTS)('a bad value in any field of %s %s is refused', async (...request) => {
  expect(await statusesFor(await server.newUser(), request, BAD_VALUES)).toEqual([400]);
});

test.each(TOOL_NAMES)('no awkward value makes starting a %s job fail', async (tool) => {
  const user = await server.subscriber();

  expect(await statusesFor(user, await validJob(user, tool), AWKWARD_VALUES)).not.toContain(500);
});

test.each(OTHER_REQUESTS)('no awkward value makes %s %s fail', async (...request) => {
  expect(await statusesFor(await server.newUser(), request, AWKWARD_VALUES)).not.toContain(500);
});
