import { expect, test } from 'vitest';
import { eventually } from './eventually.ts';
import { freshInstall } from './fresh-install.ts';

async function oneItemInHistory(language, question) {
  const app = await freshInstall({ language });
  await app.subscribe();
  await app.openTool('chat');
  await app.type(app.t('chat.askAnything'), question);
  await app.tap(`${app.t('chat.send')} ·`);
  await app.control(app.t('chat.regenerate')).waitFor();
  await app.back();
  await app.tap(app.t('history.title'), 'tab');
  return app;
}

async function swipe({ page }, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  const session = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const finger = (share) => [{ x: x + width / 2 + share * distance, y: y + height / 2 }];

  await touch('touchStart', finger(0));
  for (let step = 1; step <= 10; step++) await touch('touchMove', finger(step / 10));
  await touch('touchEnd', []);
}

test.each([
  ['en', 'left', -140],
  ['ar', 'right', 140],
])('in %s, a swipe to the %s reveals Delete', async (language, _, distance) => {
  const app = await oneItemInHistory(language, 'Tides');

  await swipe(app, app.control('Tides'), distance);
  await app.page.getByLabel(app.t('common.delete')).click();

  await app.see(app.t('history.empty.title'));
  await eventually(() => app.control('Tides').count()).toBe(0);
});

test('in Arabic, a chat that mixes Arabic, English and code is found without its vowel signs', async () => {
  const app = await oneItemInHistory('ar', 'اشرح لي دَالَّة useEffect(() => {}, []) في React');
  await app.type(app.t('history.search'), 'Vue');
  await app.see(app.t('history.noMatch.title'));

  await app.type(app.t('history.search'), 'داله useeffect(');
  await app.tap('React');

  const code = app.page.locator('pre').filter({ visible: true });
  expect(await code.evaluate((block) => getComputedStyle(block).direction)).toBe('ltr');
});
