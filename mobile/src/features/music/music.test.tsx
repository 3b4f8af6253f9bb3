import { screen, waitFor } from '@testing-library/react-native';
import { inTool, tap, type } from '../../../test/app.tsx';
import { deliver } from '../../../test/picturing.ts';
import { reopenOffline } from '../../../test/writing.ts';

async function withWaltz() {
  const app = await inTool('/music');
  await type('Describe the music', 'A slow waltz');
  await tap('Generate · 8 credits');
  await deliver(app, 'a waltz', 'out.mp3');
  return app;
}

test('30 seconds are priced at 15 credits before the tap', async () => {
  const app = await inTool('/music');
  await tap('Mellow lo-fi piano for a rainy evening');

  await tap('30 seconds', 'radio');
  await tap('Generate · 15 credits');

  expect((await app.nextJob()).input.seconds).toBe(30);
});

test('music plays from History offline', async () => {
  const app = await withWaltz();
  await reopenOffline(app, /A slow waltz/);

  await tap('Play');

  await waitFor(() => expect(app.device.audio.speaker.playing).toBe(true));
});

test('music has its prompt as its title on the lock screen', async () => {
  const { device } = await withWaltz();

  await tap('Play');

  await waitFor(() => expect(device.audio.speaker.title).toBe('A slow waltz'));
});

test('music is saved to a folder, not to the gallery', async () => {
  const { device } = await withWaltz();

  await tap('Save');

  await screen.findByText('Saved to the folder you chose');
  expect(device.photos.saveToFolder.mock.lastCall[0]).toMatch(/A slow waltz \w{6}\.mp3$/);
});
