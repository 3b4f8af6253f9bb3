import { expect, test } from 'vitest';
import { partOf } from '../../mobile/test/office-file.ts';
import { eventually } from './eventually.ts';
import { freshInstall } from './fresh-install.ts';

async function swipeRightOn({ mouse }, target) {
  const { x, y, width, height } = await target.boundingBox();
  await mouse.move(x + 0.1 * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + 0.9 * width, y + height / 2, { steps: 10 });
  await mouse.up();
}

test('a report becomes a deck with an edited title, which is exported offline', async () => {
  const app = await freshInstall();
  await app.subscribe();
  await app.openTool('research');
  await app.type('Topic or question', 'Street gardens');
  await app.tap('Start research · 6 credits');

  await app.tap('Make slides');
  await app.tap('Make outline · Free');
  await app.tap('Slide 2:');
  await app.type('Slide title', 'Beans first');
  await app.tap('Make deck · 8 credits');
  await app.see('Speaker notes');
  await app.page.context().setOffline(true);
  await app.tap('Export');
  const deck = await app.saveWith('PowerPoint');

  expect(await partOf(deck, 'ppt/slides/slide2.xml')).toContain('Beans first');
});

test('in Arabic, a swipe to the right brings the next slide', async () => {
  const { t, page, ...app } = await freshInstall({ language: 'ar' });
  const slide = (position) => app.control(t('slides.slide', { position, title: '' }), 'img');
  await app.subscribe();
  await app.openTool('slides');
  await app.tap(t('slides.examples.first'));
  await app.tap(t('slides.makeOutline'));
  await app.tap(t('slides.makeDeck'));

  await swipeRightOn(page, slide(1));

  await eventually(() => slide(2).count()).toBe(1);
});
