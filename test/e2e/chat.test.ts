import { expect, test } from 'vitest';
import { eventually } from './eventually.ts';
import { freshInstall } from './fresh-install.ts';

test('a new user asks, subscribes, and finds the answer in History with 499 credits left', async () => {
  const app = await freshInstall();

  await app.tap('Ask anything');
  await app.type('Ask anything', 'How do I factor this?');
  await app.tap('Send · 1 credit');
  await app.tap('Subscribe');
  await app.tap('Agree and continue');
  await app.control('Regenerate').waitFor();
  await app.back();
  await app.tap('History', 'tab');
  await app.tap('How do I factor this?');

  await app.see('Factor it');
  await eventually(app.balance).toBe('499');
});

test('an answer that the app was killed in the middle of is paid for once', async () => {
  const app = await freshInstall();
  await app.subscribe();
  await app.openTool('chat');
  await app.type('Ask anything', 'How do I factor this?');
  await app.tap('Send · 1 credit');
  await app.see('This is a sample');

  await app.launch();
  await app.tap('History', 'tab');
  await app.tap('How do I factor this?');

  await app.control('Regenerate').waitFor();
  await eventually(app.balance).toBe('499');
});

test('with the language set to Arabic, Home is mirrored', async () => {
  const app = await freshInstall();

  await app.tap('Settings', 'tab');
  await app.tap('Language');
  await app.tap('العربية', 'radio');
  await app.see('ماذا نفعل اليوم؟');

  const first = await app.control('دردشة').boundingBox();
  const last = await app.control('بحث').boundingBox();
  expect(first.x).toBeGreaterThan(last.x);
});
