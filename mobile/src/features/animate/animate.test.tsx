import { act, screen, waitFor } from '@testing-library/react-native';
import { goBack, inTool, tap } from '../../../test/app.tsx';
import { balanceOf, deliver } from '../../../test/picturing.ts';

async function animating() {
  const app = await inTool('/animate');
  await tap('Choose a photo');
  await tap('Generate · 30 credits');
  return app;
}

const videoPlayer = async () => (await screen.findByLabelText('Your video')).props.player;

async function playingVideo() {
  const app = await animating();
  await deliver(app, 'a turning mug', 'out.mp4');
  const player = await videoPlayer();
  await act(() => player.play());
  await waitFor(() => expect(app.device.audio.mode()).toBe('video'));
  return { player, audio: app.device.audio };
}

test('a photo can be animated without a prompt', async () => {
  const app = await animating();

  const { input } = await app.nextJob();

  expect(input).toEqual({ uploadId: app.backend.uploads[0].id, prompt: '' });
});

async function endedWhileKilled() {
  const app = await animating();
  const job = await app.nextJob();
  await app.kill();
  job.succeed(job.file('out.mp4'));
  await app.open();
  await tap('Animate: Ready');
}

test('a video that ends while the app is killed is waiting at the next launch', async () => {
  await endedWhileKilled();

  expect((await videoPlayer()).uri).toMatch(/^file:\/\/\/documents\/items\/.*out\.mp4$/);
});

test('a video that ends while the app is killed is paid for once', async () => {
  await endedWhileKilled();

  expect(await balanceOf(470)).toBeOnTheScreen();
});

test('the photo is still in place after a cancel', async () => {
  await (await animating()).nextJob();

  await tap('Cancel');

  await screen.findByText('30 credits refunded');
  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('a video pauses when something else takes the speaker', async () => {
  const { player, audio } = await playingVideo();

  await act(() => audio.claim('call', jest.fn()));

  expect(player.playing).toBe(false);
});

test('a video pauses when its screen is covered', async () => {
  const { player } = await playingVideo();

  await tap('Report');

  await waitFor(() => expect(player.playing).toBe(false));
});

test('leaving a video gives the speaker back', async () => {
  const { audio } = await playingVideo();

  await goBack();

  await waitFor(() => expect(audio.mode()).toBeNull());
});
