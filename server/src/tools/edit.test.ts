import sharp from 'sharp';
import { expect, test } from 'vitest';
import { picture } from '../../../test/support/sample-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

/** Changes nothing, but answers at its own size and crops to the shape that it was asked for. */
const copyingModel = {
  async draw({ photo, aspectRatio }) {
    const [across, down] = aspectRatio.split(':').map(Number);
    const unit = Math.round(1000 / Math.max(across, down));
    const bytes = await sharp(photo.bytes)
      .resize(across * unit, down * unit)
      .png()
      .toBuffer();
    return { finish: 'stop', media: { mimeType: 'image/png', bytes } };
  },
};
const server = serverForFile({ models: { image: copyingModel } });

async function whitePhotoWithSquareAt(corner, size) {
  const input = await picture({ width: 40, height: 40, background: 'black' }).png().toBuffer();
  return picture({ ...size, background: 'white' })
    .composite([{ input, ...corner }])
    .jpeg()
    .toBuffer();
}

test.each([
  [900, 1600],
  [946, 2048],
  [1000, 620],
  [2048, 200],
])('an edit of a %i×%i photo keeps its shape and lines up', async (width, height) => {
  const user = await server.subscriber();
  const photo = await whitePhotoWithSquareAt({ left: 20, top: 20 }, { width, height });

  const job = await user.runJob('edit', {
    uploadId: (await user.upload(photo)).id,
    prompt: 'Same',
  });

  const result = sharp((await user.request('GET', job.output)).body);
  expect(await result.metadata()).toMatchObject({ width, height });
  const square = await result
    .extract({ left: 23, top: 23, width: 34, height: 34 })
    .raw()
    .toBuffer();
  expect(Math.max(...square)).toBeLessThan(64);
});
