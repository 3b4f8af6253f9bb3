import { PassThrough } from 'node:stream';
import { text as readAll } from 'node:stream/consumers';
import { STREAM_HEARTBEAT_MS } from '@multitool/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openJobStream } from './job-stream.ts';

const job = { id: 'a1', tool: 'chat', stage: null, createdAt: new Date(0) };
const work = (progress) => ({ stage: null, text: '', parts: [], ...progress });

function openStream() {
  const response = new PassThrough({ highWaterMark: 1024 });
  onTestFinished(() => response.destroy());
  async function additions() {
    const lines = (await readAll(response)).trim().split('\n\n');
    return lines.slice(1, -1).map((line) => JSON.parse(line.replace('data: ', '')));
  }
  return { ...openJobStream(response, job), response, additions };
}

function showGrowingText(stream) {
  let text = '';
  for (let count = 0; count < 2000; count++) stream.show(work({ text: (text += `${count} `) }));
  return text;
}

test('nothing piles up for a reader that never reads', () => {
  const stream = openStream();

  showGrowingText(stream);

  expect(stream.response.writableLength).toBeLessThan(2048);
});

test('a reader that stalled still gets all the text, once', async () => {
  const stream = openStream();

  const output = showGrowingText(stream);
  stream.end({ ...job, output });

  expect((await stream.additions()).map(({ text }) => text).join('')).toBe(output);
});

test('each stage and part is sent once', async () => {
  const stream = openStream();
  const parts = ['/media/a1/one.wav', '/media/a1/two.wav'];

  stream.show(work({ stage: 'generating', parts: parts.slice(0, 1) }));
  stream.show(work({ stage: 'generating', parts: parts.slice(0, 1) }));
  stream.end({ ...job, tool: 'tts', output: { parts } });

  expect(await stream.additions()).toEqual([
    { type: 'stage', stage: 'generating' },
    ...parts.map((path) => ({ type: 'part', path })),
  ]);
});

test("a picture's path is not sent as text", async () => {
  const stream = openStream();

  stream.end({ ...job, tool: 'image', output: '/media/a1/out.png' });

  expect(await stream.additions()).toEqual([]);
});

test('a quiet stream sends a comment', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { response } = openStream();
  response.read();

  vi.advanceTimersByTime(STREAM_HEARTBEAT_MS);

  expect(String(response.read())).toBe(':\n\n');
});
