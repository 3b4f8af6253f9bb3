import sharp from 'sharp';
import { expect, test } from 'vitest';
import { jpeg, picture } from '../../../test/support/sample-files.ts';
import { mediaOfJob } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

async function asTheModelSeesIt(bytes) {
  const user = await server.newUser();
  return mediaOfJob(server, user).readPhoto((await user.upload(bytes)).id);
}

async function refusalOf(bytes) {
  const user = await server.newUser();
  return (await user.request('POST', '/v1/uploads', bytes)).body.error;
}

test.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'])('a %s becomes a JPEG', async (format) => {
  const { bytes } = await asTheModelSeesIt(await picture().toFormat(format).toBuffer());

  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 64, height: 48 });
});

test('a large photo shrinks to 2,048 px and keeps its shape', async () => {
  const photo = await asTheModelSeesIt(await jpeg({ width: 4032, height: 3024 }));

  expect(photo).toMatchObject({ width: 2048, height: 1536 });
});

test('a photo taken sideways is turned upright', async () => {
  const sideways = picture({ width: 60, height: 40 }).withMetadata({ orientation: 6 });

  const photo = await asTheModelSeesIt(await sideways.jpeg().toBuffer());

  expect(photo).toMatchObject({ width: 40, height: 60 });
});

test('a photo loses its location', async () => {
  const located = picture().withExif({ IFD3: { GPSLatitude: '51/1 30/1 0/1' } });

  const { bytes } = await asTheModelSeesIt(await located.jpeg().toBuffer());

  expect((await sharp(bytes).metadata()).exif).toBeUndefined();
});

test('transparency turns white', async () => {
  const transparent = await picture({ background: '#0000' }).png().toBuffer();

  const { bytes } = await asTheModelSeesIt(transparent);

  expect(new Set(await sharp(bytes).raw().toBuffer())).toEqual(new Set([255]));
});

test('a JPEG with stray bytes between its parts, as some cameras write, is accepted', async () => {
  const clean = await jpeg();
  const scan = clean.indexOf('ffda', 0, 'hex');
  const flawed = Buffer.concat([clean.subarray(0, scan), Buffer.of(1, 2), clean.subarray(scan)]);

  expect(await asTheModelSeesIt(flawed)).toMatchObject({ width: 64, height: 48 });
});

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
  ['webp', {}],
])('half of a %s with %j is refused as damaged', async (format, options) => {
  const whole = await picture({ width: 800, height: 600 }).toFormat(format, options).toBuffer();

  const refusal = await refusalOf(whole.subarray(0, whole.length / 2));

  expect(refusal).toMatchObject({ code: 'unsupported_media', flaw: 'damaged' });
});

test('a progressive JPEG that is damaged inside costs no credit', async () => {
  const UNKNOWN_MARKER = 0xff02;
  const damaged = await picture().jpeg({ progressive: true }).toBuffer();
  damaged.writeUInt16BE(UNKNOWN_MARKER, damaged.lastIndexOf('ffda', 'hex'));
  const user = await server.subscriber();
  const { id: uploadId } = await user.upload(damaged);

  const job = await user.runJob('edit', { uploadId, prompt: 'Make it dusk' });

  expect(job).toMatchObject({ errorCode: 'unsupported_media', costCredits: 5, refundedCredits: 5 });
});

test('a small file that claims billions of pixels is refused by its header', async () => {
  const bomb = await jpeg();
  const heightAndWidth = bomb.indexOf('ffc0', 0, 'hex') + 5;
  bomb.writeUInt16BE(60_000, heightAndWidth);
  bomb.writeUInt16BE(60_000, heightAndWidth + 2);

  expect(await refusalOf(bomb)).toEqual({
    code: 'too_large',
    message: 'The picture is over 65 megapixels',
  });
});

test('HEIC is refused by name', async () => {
  const refusal = await refusalOf(Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic'));

  expect(refusal).toMatchObject({ code: 'unsupported_media', format: 'HEIC' });
});

test('SVG, which can refer to other files, is never drawn', async () => {
  const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>');

  expect(await refusalOf(svg)).toMatchObject({ code: 'unsupported_media' });
});
