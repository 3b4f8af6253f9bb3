import { MkvOutputFormat, OggOutputFormat } from 'mediabunny';
import { expect, test } from 'vitest';
import {
  compressedSilence,
  padded,
  silence,
  videoWithoutSound,
} from '../../../test/support/sample-files.ts';
import { mediaOfJob } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();
const format = new MkvOutputFormat();

async function answerTo(bytes) {
  const user = await server.newUser();
  return (await user.request('POST', '/v1/uploads', bytes)).body;
}

test('a recording is measured as it is uploaded', async () => {
  expect(await answerTo(await silence(61))).toMatchObject({ kind: 'audio', durationSeconds: 61 });
});

test('a job reads a recording as it was uploaded', async () => {
  const user = await server.newUser();
  const bytes = await silence(1);
  const { id } = await user.upload(bytes);

  const recording = await mediaOfJob(server, user).readRecording(id);

  expect(recording).toEqual({ mimeType: 'audio/wav', bytes, durationSeconds: 1 });
});

test('a recording that was cut short is measured by what is left, not by its header', async () => {
  const whole = await silence(100);

  const { durationSeconds } = await answerTo(whole.subarray(0, whole.length / 2));

  expect(durationSeconds).toBeCloseTo(50, 1);
});

test('a piece of a longer stream is measured from its own start', async () => {
  const piece = await silence(5, { format, startsAt: 600 });

  expect((await answerTo(piece)).durationSeconds).toBeCloseTo(5, 1);
});

test('a video without sound is refused for that reason', async () => {
  const { error } = await answerTo(await videoWithoutSound());

  expect(error).toMatchObject({ code: 'unsupported_media', flaw: 'no_sound' });
});

test('an M4A whose recorder never wrote its index is refused as damaged', async () => {
  const { error } = await answerTo(Buffer.from('\0\0\0\x10ftypM4A \0\0\0\0\0\0\0\x0cmdatdata'));

  expect(error).toMatchObject({ code: 'unsupported_media', format: 'M4A', flaw: 'damaged' });
});

test.each([
  ['AMR', '#!AMR\n'],
  ['CAF', 'caff\0\x01\0\0desc\0\0\0\0\0\0\0\x20'],
  ['PDF', '%PDF-1.7\n'],
])('%s is refused by name', async (name, header) => {
  const { error } = await answerTo(Buffer.from(header.padEnd(100, '\0')));

  expect(error).toMatchObject({ code: 'unsupported_media', format: name });
});

test('a codec that the provider cannot take is refused by its own name', async () => {
  const { error } = await answerTo(await silence(1, { format, codec: 'pcm-s16be' }));

  expect(error).toMatchObject({ code: 'unsupported_media', format: 'PCM-S16BE' });
});

test("a dictaphone's compressed WAV is not called damaged", async () => {
  const IMA_ADPCM = 0x11;
  const wav = await silence(1);
  wav.writeUInt16LE(IMA_ADPCM, wav.indexOf('fmt ') + 8);

  expect((await answerTo(wav)).error.message).toBe('The non-PCM WAV format is not supported');
});

const opusInOgg = () => compressedSilence(20, { format: new OggOutputFormat(), codec: 'opus' });

/** 24 seconds, in frames of 96 bytes. */
function silentMp3(channels) {
  const header = Buffer.of(0xff, 0xfb, 0x14, channels === 'mono' ? 0xc0 : 0);
  return Buffer.concat(Array(1000).fill(padded(header, 96)));
}

test('an Ogg recording is measured', async () => {
  expect((await answerTo(await opusInOgg())).durationSeconds).toBeCloseTo(20, 1);
});

test('joined Ogg recordings are refused, not cut after the first', async () => {
  const { error } = await answerTo(Buffer.concat([await opusInOgg(), await opusInOgg()]));

  expect(error).toMatchObject({ code: 'unsupported_media', flaw: 'joined' });
});

test('joined MP3s that differ are refused, not cut after the first', async () => {
  const { error } = await answerTo(Buffer.concat([silentMp3('stereo'), silentMp3('mono')]));

  expect(error).toMatchObject({ code: 'unsupported_media', flaw: 'joined' });
});

test('joined MP3s that are alike are measured as one', async () => {
  const upload = await answerTo(Buffer.concat([silentMp3('mono'), silentMp3('mono')]));

  expect(upload.durationSeconds).toBeCloseTo(48, 1);
});

test('padding after an MP3 is not taken for another recording', async () => {
  expect((await answerTo(padded(silentMp3('mono'), 200_000))).durationSeconds).toBeCloseTo(24, 1);
});

test('a playlist is not followed to the files that it names', async () => {
  const playlist = '#EXTM3U\n#EXT-X-TARGETDURATION:5\n#EXTINF:5,\nsound.aac\n#EXT-X-ENDLIST\n';

  expect((await answerTo(Buffer.from(playlist))).error.message).toContain('any known format');
});
