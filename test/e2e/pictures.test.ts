import sharp from 'sharp';
import { expect, test } from 'vitest';
import { picture } from '../support/sample-files.ts';
import { eventually } from './eventually.ts';
import { freshInstall } from './fresh-install.ts';

/** The bytes that an action has the app upload. */
async function uploadOf({ page }, action) {
  const { promise, resolve } = Promise.withResolvers();
  await page.route('**/v1/uploads', (route) => {
    resolve(route.request().postDataBuffer());
    return route.continue();
  });
  await action();
  return promise;
}

/** Stored on its side, with a location. Upright it is 900×1200, and its top third is red. */
async function sidewaysPhoto() {
  const third = await picture({ width: 400, height: 900, background: 'red' }).png().toBuffer();
  return picture({ width: 1200, height: 900, background: 'blue' })
    .composite([{ input: third, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '38/1 43/1 0/1' } })
    .jpeg()
    .toBuffer();
}

test('a new user photographs a problem, subscribes, gets the steps and asks a follow-up', async () => {
  const app = await freshInstall();

  await app.tap('Photograph a question');
  await app.tap('Take a photo');
  await app.tap('Solve · 2 credits');
  await app.tap('Subscribe');
  await app.tap('Agree and continue');
  await app.see('The integral is 8.');
  await app.type('Ask a follow-up', 'Why divide by three?');
  await app.tap('Send · 1 credit');

  await app.see('Factor it');
  await eventually(app.balance).toBe('497');
});

test('a photo is edited and animated, and the video plays after the app was killed', async () => {
  const app = await freshInstall();
  await app.subscribe();
  await app.openTool('edit');
  await app.tap('Take a photo');
  await app.type('Describe the change', 'Make it blue');
  await app.tap('Edit photo · 5 credits');
  await app.tap(/^Animate$/);
  await app.tap('Generate · 30 credits');
  await app.see('Generating');

  await app.launch();
  await app.tap('Animate: Ready');

  const video = app.page.locator('video');
  await video.evaluate((element) => element.play());
  await eventually(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
  await eventually(app.balance).toBe('465');
});

test('the top third of a sideways photo is sent upright, with no location', async () => {
  const app = await freshInstall();
  await app.subscribe();
  await app.openTool('solve');
  await app.pickWith('Choose a photo', await sidewaysPhoto());
  await app.control('Bottom right', 'slider').hover();
  const top = await app.control('Top right', 'slider').boundingBox();
  const bottom = await app.control('Bottom right', 'slider').boundingBox();
  const thirdOfTheWay = top.y + top.height / 2 + (bottom.y - top.y) / 3;

  await app.page.mouse.down();
  await app.page.mouse.move(top.x + top.width / 2, thirdOfTheWay, { steps: 60 });
  await app.page.mouse.up();
  const sent = sharp(await uploadOf(app, () => app.tap('Solve · 2 credits')));

  const { format, width, height, exif } = await sent.metadata();
  expect([format, width, height, exif]).toEqual(['jpeg', 900, expect.closeTo(400, -2), undefined]);
  expect((await sent.stats()).dominant).toEqual({ r: 248, g: 8, b: 8 });
});

test('a transparent picture is edited on white, and keeps its shape', async () => {
  const app = await freshInstall();
  await app.subscribe();
  await app.openTool('edit');
  const clear = picture({ width: 900, height: 1600, background: 'transparent' });
  await app.pickWith('Choose a photo', await clear.png().toBuffer());
  await app.type('Describe the change', 'Sharpen it');
  await app.tap('Edit photo · 5 credits');

  const saved = sharp(await app.saveWith(/^Save$/));

  expect(await saved.metadata()).toMatchObject({ width: 900, height: 1600 });
  expect((await saved.stats()).dominant.g).toBeGreaterThan(220);
});
