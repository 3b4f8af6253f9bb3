import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../../server/src/db/database.ts';
import { question } from '../support/held-text.ts';
import { eventStream, loopbackProvider } from '../support/loopback-provider.ts';
import { loopbackSentry } from '../support/loopback-sentry.ts';
import { jpeg } from '../support/sample-files.ts';
import { startProcess } from '../support/server-process.ts';
import { registerUser } from '../support/test-user.ts';

const MARKER = 'zqmarker';

const ANSWER = eventStream({ choices: [{ delta: { content: MARKER }, finish_reason: 'stop' }] });
const QUOTING_ERROR = { status: 400, body: { error: { message: MARKER } } };
const NOT_JSON = eventStream(MARKER);

/** Sends the marker down every path, good and bad, and then stops the server. */
async function plantMarker() {
  const provider = await loopbackProvider(ANSWER, QUOTING_ERROR, NOT_JSON, ANSWER);
  const sentry = await loopbackSentry();
  const server = await startProcess('dev/server/main.ts', {
    TEXT_BASE_URL: `${provider.url}/v1`,
    TEXT_MODEL: 'echo',
    ...sentry.settings,
  });
  const user = await registerUser(server.url);
  await user.billing('subscribe', { plan: 'monthly' });

  const named = { 'content-disposition': `attachment; filename="${MARKER}.jpg"` };
  const photo = await user.request('POST', `/v1/uploads?name=${MARKER}`, await jpeg(), named);
  for (const [tool, input] of [
    ['chat', { messages: [{ role: 'user', text: MARKER, uploadId: photo.body.id }] }],
    ['chat', question(MARKER)],
    ['study', question(MARKER)],
    ['document', { type: 'essay', words: 500, notes: MARKER }],
    ['image', { prompt: `${MARKER} #fail`, aspectRatio: '1:1' }],
  ]) {
    const { id } = await user.runJob(tool, input);
    await user.request('GET', `/media/${id}/${MARKER}.png`);
    await user.received(id);
  }
  await user.putJob(MARKER, { [MARKER]: MARKER });
  await user.request('POST', '/v1/uploads', MARKER, named);
  await user.request('POST', '/v1/installs', MARKER, { 'content-type': 'application/json' });
  await user.request('GET', `/v1/jobs/${MARKER}`);
  await user.request('GET', `/${MARKER}`);

  await server.kill('SIGTERM');
  return { server, envelopes: sentry.text() };
}

async function everyRow({ databaseUrl }) {
  const db = openDatabase(databaseUrl, 1);
  onTestFinished(() => db.destroy());
  const { rows } = await sql`
    select query_to_xml(format('table %I.%I', schemaname, tablename), false, false, '')
    from pg_tables where schemaname in ('public', 'pgboss')`.execute(db);
  return JSON.stringify(rows);
}

test('what users and models write reaches no log line', async () => {
  const { server } = await plantMarker();

  expect(server.output()).toContain('SyntaxError');
  expect(server.output()).not.toContain(MARKER);
}, 60_000);

test('what users and models write reaches no Sentry envelope', async () => {
  const { envelopes } = await plantMarker();

  expect(envelopes).toContain('SyntaxError');
  expect(envelopes).not.toContain(MARKER);
}, 60_000);

test('what users and models write is in no row once the phone has its results', async () => {
  const rows = await everyRow((await plantMarker()).server);

  expect(rows).toContain('succeeded');
  expect(rows).not.toContain(MARKER);
}, 60_000);
