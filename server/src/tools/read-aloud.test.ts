import { expect, test } from 'vitest';
import { silence } from '../../../test/support/sample-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const LONG_TEXT = 'The tide turns twice a day. '.repeat(300);
const SPOKEN = { finish: 'stop', media: { mimeType: 'audio/wav', bytes: await silence(1) } };

/** Starts a reading whose calls to the model wait for the test to answer them. */
async function heldReading(input) {
  const calls = [];
  function speak(request, { signal }) {
    const call = { ...request, signal, ...Promise.withResolvers() };
    signal.addEventListener('abort', () => call.reject(signal.reason));
    calls.push(call);
    return call.promise;
  }
  server.useModels({ speech: { speak } });
  const user = await server.subscriber();
  const stream = await user.streamJob('tts', input);
  await expect.poll(() => calls.length).toBeGreaterThan(0);
  return { calls, stream };
}

test('markup, citation marks and addresses are not spoken', async () => {
  const text = '**Boil** the water [2]. See [guide](https://example.org/a).';

  const { calls } = await heldReading({ text, voice: 'deep' });

  expect(calls[0]).toMatchObject({ text: 'Boil the water. See guide.', voice: 'deep' });
});

test('the price follows the spoken characters, however many parts they make', async () => {
  const user = await server.subscriber();

  const job = await user.runJob('tts', { text: '**Go on** [2]. '.repeat(140) });

  expect(job.output.parts.length).toBeGreaterThan(1);
  expect(job.costCredits).toBe(1);
});

test('a part can be downloaded as sound', async () => {
  const user = await server.subscriber();
  const job = await user.runJob('tts', { text: 'Hello.' });

  const { headers } = await user.request('GET', job.output.parts[0]);

  expect(headers['content-type']).toBe('audio/wav');
});

test('the first part is delivered while the others are still being made', async () => {
  const { calls, stream } = await heldReading({ text: LONG_TEXT });

  calls[0].resolve(SPOKEN);

  expect((await stream.next('part')).path).toMatch(/part-1\.wav$/);
});

test('only a few parts are made at a time', async () => {
  expect((await heldReading({ text: LONG_TEXT })).calls).toHaveLength(4);
});

test('parts are delivered in order, whichever is ready first', async () => {
  const { calls, stream } = await heldReading({ text: LONG_TEXT });

  calls[1].resolve(SPOKEN);
  await expect.poll(() => calls.length).toBe(5);
  calls[0].resolve(SPOKEN);

  expect((await stream.next('part')).path).toMatch(/part-1\.wav$/);
  expect((await stream.next('part')).path).toMatch(/part-2\.wav$/);
});

test('a part that fails stops the rest', async () => {
  const { calls, stream } = await heldReading({ text: LONG_TEXT });

  calls[0].resolve({ finish: 'stop' });
  await stream.ended();

  expect(calls[1].signal.aborted).toBe(true);
});

test.each([
  ['has no sound', { finish: 'stop' }],
  ['breaks off', { ...SPOKEN, finish: 'length' }],
])('the whole price is refunded if a later part %s', async (_, reply) => {
  const { calls, stream } = await heldReading({ text: LONG_TEXT });

  calls[0].resolve(SPOKEN);
  calls[1].resolve(reply);

  expect(await stream.ended()).toMatchObject({ status: 'failed', refundedCredits: 9 });
});

test('a refusal is refunded as one', async () => {
  const user = await server.subscriber();

  const job = await user.runJob('tts', { text: 'Say this #refuse' });

  expect(job).toMatchObject({ errorCode: 'refused', refundedCredits: 1 });
});
