import { screen, waitFor } from '@testing-library/react-native';
import { goBack, goTo, tap, type } from '../../../test/app.tsx';
import { deliver, inTool } from '../../../test/picturing.ts';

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

test('music plays from History offline, with its prompt on the lock screen', async () => {
  const app = await withWaltz();
  await app.setOnline(false);
  await goBack();
  await goTo('/history');
  await tap(/A slow waltz/);

  await tap('Play');

  const { speaker } = app.device.audio;
  await waitFor(() => expect(speaker).toMatchObject({ playing: true, title: 'A slow waltz' }));
});

test('music is saved to a folder, not to the gallery', async () => {
  const { device } = await withWaltz();

  await tap('Save');

  await screen.findByText('Saved to the folder you chose');
  expect(device.photos.saveToFolder.mock.lastCall[0]).toMatch(/A slow waltz \w{6}\.mp3$/);
});
