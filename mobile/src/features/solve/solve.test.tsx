import { screen, waitFor } from '@testing-library/react-native';
import { goBack, inTool, newUser, subscriber, tap, type } from '../../../test/app.tsx';
import { ask } from '../../../test/chatting.ts';
import { adjust, photosSent, pictureShown } from '../../../test/picturing.ts';

async function withCameraDenied() {
  const app = await subscriber();
  app.device.permissions.granted.camera = false;
  await app.open('/solve');
  await screen.findByText('Camera access is off');
  return app;
}

async function solve(app) {
  await tap('Solve · 2 credits');
  return app.nextJob();
}

describe('the camera', () => {
  test('with permission denied, the explanation leads to system settings', async () => {
    const { device } = await withCameraDenied();

    await tap('Open settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test('it starts when the user comes back from allowing it', async () => {
    const app = await withCameraDenied();

    app.device.permissions.granted.camera = true;
    await app.setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
  });

  test('a screenshot can be solved without it, and is sent whole', async () => {
    const app = await withCameraDenied();

    await tap('Choose a photo');
    await solve(app);

    expect(photosSent(app)).toMatchObject([{ width: 2048, height: 1536 }]);
  });

  test('the torch can be turned on', async () => {
    const { device } = await inTool('/solve');

    await tap('Torch', 'switch');

    await waitFor(() => expect(device.photos.camera).toEqual({ torch: true }));
  });

  test('it is off while another screen covers it', async () => {
    const { device } = await inTool('/solve');
    await tap('Torch', 'switch');

    await tap(/^Balance/);

    await waitFor(() => expect(device.photos.camera).toBeNull());
  });
});

describe('solving', () => {
  async function solved() {
    const app = await inTool('/solve');
    await tap('Take a photo');
    await type('Add a note (optional)', 'Only part b');
    (await solve(app)).succeed('The answer is 8');
    await screen.findByText('The answer is 8');
    return app;
  }

  test('the note is sent with the photo', async () => {
    const { backend } = await solved();

    expect(backend.jobs).toMatchObject([
      { tool: 'solve', input: { messages: [{ text: 'Only part b' }] } },
    ]);
  });

  test('the steps open in Chat, under the photo', async () => {
    expect(await pictureShown(await solved())).toBe('a mug');
  });

  test('a follow-up is a chat message', async () => {
    const { tool } = await ask(await solved(), 'Why?');

    expect(tool).toBe('chat');
  });

  test('a follow-up still sees the photo', async () => {
    const app = await solved();

    const { input } = await ask(app, 'Why?');

    expect(input.messages[0].uploadId).toBe(app.backend.uploads[0].id);
  });

  test('someone who goes back while the photo is being cut stays on Home', async () => {
    const app = await inTool('/solve');
    await tap('Take a photo');
    await screen.findByText('Whole photo');
    const cutting = Promise.withResolvers();
    app.device.photos.redrawing = cutting.promise;
    await tap('Solve · 2 credits');

    await goBack();
    cutting.resolve();
    await app.nextJob();

    expect(screen.getByRole('button', { name: 'Photo Edit' })).toBeOnTheScreen();
  });

  test('only the cropped part stays on the phone', async () => {
    const { device } = await solved();

    expect(device.files.paths()).toEqual([expect.stringMatching(/^items\//)]);
  });

  test('after an unreadable photo, Retake leads back to the camera', async () => {
    const app = await inTool('/solve');
    await tap('Take a photo');
    (await solve(app)).fail('unreadable');
    await screen.findByText('2 credits refunded');

    await tap('Retake');

    expect(await screen.findByText('Fit the question in the frame')).toBeOnTheScreen();
  });

  test('the photo and its crop outlast the paywall and a relaunch', async () => {
    const app = await newUser();
    await app.open('/solve');
    await tap('Choose a photo');
    await adjust('Top left corner of the crop', 'decrement');
    await tap('Solve · 2 credits');
    await screen.findByText('Thirteen AI tools, one plan');
    await app.kill();
    app.backend.subscribe();

    await app.open('/solve');
    await tap('Solve · 2 credits');
    await tap('Agree and continue');
    await app.nextJob();

    expect(photosSent(app)[0].crop).toMatchObject({ originX: 201, originY: 151 });
  });
});
