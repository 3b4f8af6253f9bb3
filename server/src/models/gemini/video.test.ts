import { describe, expect, test } from 'vitest';
import { withGemini } from '../../../../test/support/gemini-media.ts';
import { errorReply } from '../../../../test/support/gemini-replies.ts';
import { jpeg, videoWithoutSound } from '../../../../test/support/sample-files.ts';
import {
  instanceBeside,
  serverForFile,
  serverForTest,
} from '../../../../test/support/test-server.ts';

const server = serverForFile();
const video = await videoWithoutSound();

// These replies are written from the SDK's types, not recorded.
const interaction = (status, fields) => ({ body: { id: 'v1_one', status, ...fields } });
const completed = (content) =>
  interaction('completed', {
    steps: [{ type: 'model_output', content: [{ type: 'video', ...content }] }],
  });
const RUNNING = interaction('in_progress');
const INLINE = completed({ data: video.toString('base64') });
const BY_URI = completed({ uri: 'https://provider.invalid/v1beta/files/clip-1:download' });
const FILE = (response) => response.end(video);
const CUT_OFF = (response) => response.destroy();

const BUY = 'POST /v1beta/interactions';
const POLL = 'GET /v1beta/interactions/v1_one';
const CANCEL = 'POST /v1beta/interactions/v1_one/cancel';
const DELETE = 'DELETE /v1beta/interactions/v1_one';

test('a tall photo is the first frame of a tall five-second video', async () => {
  const gemini = await withGemini(server, RUNNING, INLINE);

  await gemini.run('animate', { photo: await jpeg({ width: 30, height: 40 }), prompt: 'Wave' });

  expect(gemini.requests[0].body).toMatchObject({
    input: [{ type: 'image', mime_type: 'image/jpeg' }, { text: expect.stringMatching(/Wave$/) }],
    response_format: { type: 'video', aspect_ratio: '9:16', duration: '5s' },
    background: true,
  });
});

test("a video delivered by URI is fetched from the provider's own address, once it is ready", async () => {
  const gemini = await withGemini(server, RUNNING, BY_URI, errorReply(400), BY_URI, FILE);

  expect(await gemini.run('animate')).toMatchObject({ file: video, charged: 30 });
  expect(gemini.calls().at(-1)).toBe('GET /v1beta/files/clip-1:download');
});

test('a passing fault while polling loses nothing', async () => {
  const faults = [errorReply(503), errorReply(429), CUT_OFF];
  const gemini = await withGemini(server, RUNNING, interaction('queued'), ...faults, INLINE);

  expect(await gemini.run('animate')).toMatchObject({ file: video, charged: 30 });
});

test.each([
  ['a refused photo', 'refused', [errorReply(400, 'content_blocked')]],
  ['a refusal while polling', 'refused', [RUNNING, errorReply(400, 'safety')]],
  ['a filtered video', 'refused', [interaction('failed', { errors: [{ code: 'safety' }] })]],
  ['an end with no video', 'failed', [RUNNING, interaction('completed')]],
  ['an operation that has gone', 'failed', [RUNNING, errorReply(404)]],
])('%s is refunded as %s', async (_, errorCode, replies) => {
  const gemini = await withGemini(server, ...replies);

  expect(await gemini.run('animate')).toMatchObject({ errorCode, charged: 0 });
});

describe('a video that the provider is still making', () => {
  async function runningVideo(instance = server) {
    const answer = { ...RUNNING };
    const gemini = await withGemini(instance, answer);
    const job = await gemini.start('animate');
    await expect.poll(gemini.calls).toContain(POLL);
    return { ...gemini, job, finish: () => Object.assign(answer, INLINE) };
  }

  test('is refunded after ten minutes', async () => {
    const { job } = await runningVideo();

    server.clock.advance({ minutes: 10 });

    expect(await job.ended()).toMatchObject({ errorCode: 'timeout', refundedCredits: 30 });
  });

  test('is neither deleted nor bought again when its worker shuts down', async () => {
    const first = await serverForTest();
    const { user, job, models, calls, finish } = await runningVideo(first);
    await first.stop();
    finish();

    const second = await instanceBeside(first, { models });
    second.clock.advance({ seconds: 20 });
    await second.sweep('jobs');

    const resumed = await user.on(second).watchJob(job.id);
    expect(await resumed.ended()).toMatchObject({ status: 'succeeded' });
    expect(calls().filter((call) => call !== POLL)).toEqual([BUY]);
  });
});

describe('discarding', () => {
  const DONE = { body: {} };

  async function callsToDiscard(...replies) {
    const { models, calls } = await withGemini(server, ...replies);
    await models.video.discard('v1_one');
    return calls();
  }

  test('a video that is still being made is stopped, and then deleted', async () => {
    expect(await callsToDiscard(RUNNING, DONE)).toEqual([POLL, CANCEL, DELETE]);
  });

  test('a finished video is deleted with its file', async () => {
    expect(await callsToDiscard(BY_URI, DONE)).toEqual([
      POLL,
      'DELETE /v1beta/files/clip-1',
      DELETE,
    ]);
  });

  test('a video that the provider no longer has needs nothing more', async () => {
    expect(await callsToDiscard(errorReply(404))).toEqual([POLL]);
  });

  test('a fault at the provider is passed on, so that the sweep tries again', async () => {
    await expect(callsToDiscard(errorReply(503))).rejects.toThrow('503');
  });
});
