import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';
import { goBack, goTo, newUser, subscriber, tap } from '../../../test/app.tsx';
import { fakeAudio } from '../../../test/fake-audio.ts';
import { button, recording, transcribe } from '../../../test/transcribing.ts';

test('a finished recording shows its price before anything is sent', async () => {
  const app = await recording(61);

  await tap('Finish');

  expect(await button('Transcribe · 2 credits')).toBeOnTheScreen();
  expect(app.backend.uploads).toEqual([]);
});

test('a finished recording is one M4A file in its item', async () => {
  const { device } = await recording(5);

  await tap('Finish');

  await waitFor(() =>
    expect(device.files.paths()).toEqual([expect.stringMatching(/^items\/.*m4a$/)]),
  );
});

test('time spent paused is not recorded', async () => {
  const { microphone } = (await recording(30)).device.audio;

  await tap('Pause');
  await microphone.hear(600);
  await tap('Resume');
  await microphone.hear(12);

  expect(await screen.findByText('0:42')).toBeOnTheScreen();
});

test('a phone call shows as a pause that can be resumed', async () => {
  const app = await recording(30);

  app.device.audio.microphone.onStatus({ paused: true, seconds: 30, level: 0 });

  expect(await button('Resume')).toBeOnTheScreen();
});

test('a bar leads back to a recording that the user has left running', async () => {
  await recording(30);

  await goBack();
  await tap('Recording');

  expect(await button('Finish')).toBeOnTheScreen();
});

test('a recording that ends while the user is elsewhere is in History', async () => {
  const app = await recording(130);
  await goTo('/history');

  app.device.audio.microphone.end();
  await tap(/^Recording, /);

  expect(await button('Transcribe · 3 credits')).toBeOnTheScreen();
});

test('a recording that Android keeps running after the app is swiped away can be finished', async () => {
  const app = await recording(61);
  await app.kill();
  await app.open();
  await tap('Recording');

  await tap('Finish');

  expect(await button('Transcribe · 2 credits')).toBeOnTheScreen();
});

test('what was recorded before a crash is there at the next launch', async () => {
  const app = await recording(130);
  const { files, audio } = app.device;
  const cutInsideAFrame = (await files.read(audio.microphone.path)).subarray(0, -3);
  await files.write(audio.microphone.path, cutInsideAFrame);

  await app.kill();
  app.device.audio = fakeAudio(files);
  await app.open('/history');
  await tap(/^Recording, /);

  expect(await button('Transcribe · 3 credits')).toBeOnTheScreen();
});

describe('a recording whose conversion runs out of space', () => {
  async function finishedOnAFullPhone() {
    const { files, reportError } = (await recording(61)).device;
    const { write } = files;
    reportError.mockImplementation();
    jest.spyOn(files, 'write').mockImplementationOnce(async (path) => {
      await write(path, 'the first half');
      throw new Error('No space left on device');
    });
    await tap('Finish');
    return files;
  }

  test('is measured by the server', async () => {
    await finishedOnAFullPhone();

    expect(await button('Transcribe · 2 credits')).toBeOnTheScreen();
  });

  test('is kept as it is, with no half-written copy', async () => {
    const files = await finishedOnAFullPhone();

    await waitFor(() => expect(files.paths()).toEqual([expect.stringMatching(/^items\/.*aac$/)]));
  });
});

test('turning back at the paywall keeps the recording', async () => {
  await recording(61, await newUser());
  await tap('Finish');

  await tap('Transcribe · 2 credits');
  await button(/^Subscribe/);
  await goBack();

  expect(await button('Transcribe · 2 credits')).toBeOnTheScreen();
});

test('55 minutes whose upload breaks cost 55 credits once on a retry', async () => {
  const app = await recording(55 * 60);
  app.backend.override('post', '/v1/uploads', () => HttpResponse.error(), { once: true });
  await tap('Finish');
  await screen.findByText('Saved in History', {}, { timeout: 100_000 });
  await tap('Transcribe · 55 credits');
  await screen.findByText("The upload didn't finish");

  await transcribe(app, 'Retry · 55 credits');

  expect(app.backend.ledger.map(({ amount }) => amount)).toEqual([-55]);
});

test('deleting a running recording closes the microphone', async () => {
  const { device } = await recording(30);

  await tap('Delete');

  await waitFor(() => expect(device.audio.microphone.isOpen).toBe(false));
});

test('deleting a running recording leaves no file', async () => {
  const { device } = await recording(30);

  await tap('Delete');

  await waitFor(() => expect(device.files.paths()).toEqual([]));
});

test('a denied microphone is explained, with a way to the settings', async () => {
  const app = await subscriber();
  app.device.permissions.granted.microphone = false;
  await app.open('/transcribe');

  await tap('Record');

  expect(await button('Open settings')).toBeOnTheScreen();
});

test('a full phone says so before recording starts', async () => {
  const app = await subscriber();
  app.device.files.full = true;
  await app.open('/transcribe');

  await tap('Record');

  expect(await screen.findByText(/nearly out of space/)).toBeOnTheScreen();
});
