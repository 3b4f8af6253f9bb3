import { fakeFiles } from '../../../test/fake-files.ts';
import { importPhoto } from './import-photo.ts';

const png = (colourType, chunks) =>
  '\x89PNG\r\n\x1A\n\0\0\0\rIHDR'.padEnd(25, '\0') + String.fromCharCode(colourType) + chunks;

async function redrawingOf(header) {
  const device = { files: fakeFiles(), photos: { redraw: jest.fn() } };
  await device.files.write('shelf.png', Buffer.from(header, 'latin1'));
  await importPhoto(device, 'shelf.png', 'drafts');
  return device.photos.redraw.mock.lastCall[0];
}

test.each([
  ['HEIC', '\0\0\0\x18ftypheic'],
  ['JPEG', '\xFF\xD8\xFF\xE1'],
  ['opaque PNG', png(2, 'IDAT')],
  ['opaque WebP', 'RIFF\0\0\0\0WEBPVP8 '],
])('%s bytes named shelf.png become a JPEG of at most 2,048 px', async (_, header) => {
  expect(await redrawingOf(header)).toMatchObject({
    to: expect.stringMatching(/\.jpg$/),
    longestSide: 2048,
  });
});

test.each([
  ['a PNG with an alpha channel', png(6, 'IDAT')],
  ['a PNG with a transparent colour', png(3, 'PLTE tRNS IDAT')],
  ['a WebP with alpha', 'RIFF\n\0\0\0WEBPVP8X'],
  ['a GIF', 'GIF89a'],
])('%s keeps its transparency, for the server to lay on white', async (_, header) => {
  expect((await redrawingOf(header)).to).toMatch(/\.png$/);
});
