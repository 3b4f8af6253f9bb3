import { expect, test } from 'vitest';
import { eventually } from './eventually.ts';
import { freshInstall } from './fresh-install.ts';

test('a recording that the app was killed in the middle of becomes subtitles, offline', async () => {
  const app = await freshInstall();
  await app.subscribe();
  await app.openTool('transcribe');
  await app.tap('Record');
  await app.see(/^0:(0[3-9]|[1-5]\d)$/);

  await app.launch();
  await app.tap('History', 'tab');
  await app.tap('Recording, ');
  await app.tap('Transcribe · 1 credit');
  await app.see('Speaker 1');
  await app.page.context().setOffline(true);
  await app.tap(/^Export/);
  const subtitles = await app.saveWith('Subtitles');

  expect(subtitles.toString()).toMatch(/^1\n00:00:00,000 --> .*\n.*This is a sample/);
});

test('a dictated question is answered, and the answer is read aloud', async () => {
  const app = await freshInstall();
  await app.subscribe();

  await app.tap('Dictate a question');
  await app.see(/^0:(?!00)\d\d$/);
  await app.tap('Done · 1 credit');
  await app.tap('Send · 1 credit');
  await app.tap('Read aloud · 1 credit');
  await app.control('Stop reading').waitFor();
  await app.back();

  await app.see('This is a sample answer');
  await eventually(app.balance).toBe('497');
});
