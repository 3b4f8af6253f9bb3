import { expect, test } from 'vitest';
import { cuttableLine } from '../preview/call-line.ts';
import { freshInstall } from './fresh-install.ts';

test('Turkish and Japanese are interpreted across a dropped connection, as one call paid for once', async () => {
  const app = await freshInstall();
  const line = await cuttableLine(app);
  await app.subscribe();
  await app.openTool('interpret');
  await app.tap('You speak');
  await app.tap('Turkish', 'radio');
  await app.tap('They speak');
  await app.tap('Japanese', 'radio');
  await app.tap('Start · 1 credit a minute');
  await app.see('頭痛の薬は置いていますか？');

  await line.cut();
  await app.see('The connection dropped');
  line.mend();
  await app.see('Günde iki kez alın.');
  await app.tap('Stop');

  await app.see('Conversation ended');
  await app.see('頭痛の薬は置いていますか？');
  expect(await app.balance()).toBe('499');
});
