import { BufferSource, Input, WAVE } from 'mediabunny';
import { toPcm, toWav } from './pcm.ts';

test('a sound too loud for 16 bits is clipped, not wrapped round', () => {
  expect([...new Int16Array(toPcm(Float32Array.of(1.5, -1.5)))]).toEqual([32767, -32767]);
});

test('a kept reply opens as a WAV file of the same length', async () => {
  const halfASecond = new ArrayBuffer(24_000);

  const file = new Input({
    formats: [WAVE],
    source: new BufferSource(toWav([halfASecond, halfASecond])),
  });

  expect(await file.computeDuration()).toBeCloseTo(1);
});
