import { act, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { goBack, goTo, newUser, subscriber, tap } from '../../../test/app.tsx';
import { exchange, inChat } from '../../../test/chatting.ts';
import { fakeAudio } from '../../../test/fake-audio.ts';
import { button, dictating, recording } from '../../../test/transcribing.ts';
import { VOICE } from '../../storage/settings.ts';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

describe('read aloud', () => {
  /** Has an answer read aloud, up to the sound of its first part. */
  async function reading(chat) {
    const app = chat ?? (await inChat());
    const { speaker } = app.device.audio;
    await exchange(app, 'Tea?', 'Boil the water.');
    await tap('Read aloud · 1 credit');
    const job = await app.nextJob();
    job.part(job.file('part-1.wav'));
    await waitFor(() => expect(speaker.playing).toBe(true));
    return { app, job, speaker };
  }

  test('goes on to each part as it arrives', async () => {
    const { job, speaker } = await reading();

    speaker.finish();
    job.part(job.file('part-2.wav'));

    await waitFor(() => expect(speaker.path).toMatch(/part-2\.wav$/));
  });

  test('uses the voice chosen in Settings', async () => {
    const app = await subscriber();
    await app.keep(VOICE, 'deep');
    await app.open('/chat');

    expect((await reading(app)).job.input.voice).toBe('deep');
  });

  test('goes on from where it was paused', async () => {
    const { speaker } = await reading();
    speaker.report({ position: 3 });

    await tap('Pause reading');
    await tap('Resume');

    expect(speaker).toMatchObject({ playing: true, position: 3 });
  });

  test('can be stopped after leaving the chat, without canceling what was paid for', async () => {
    const { job, speaker } = await reading();
    await goBack();

    await tap('Stop reading');

    expect([speaker.playing, job.record.status]).toEqual([false, 'running']);
  });

  test('replays for free, offline, after a relaunch', async () => {
    const { app, job, speaker } = await reading();
    job.succeed();
    await waitFor(() => expect(job.received).toBe(true));
    await tap('Stop reading');
    await app.setOnline(false);
    await app.kill();
    await app.open('/history');
    await tap(/^Tea/);

    await tap('Read aloud · Free');

    await waitFor(() => expect(speaker.path).toMatch(/part-1\.wav$/));
  });

  test('that fails midway says that it was refunded', async () => {
    const { job } = await reading();

    job.fail();

    expect(await screen.findByText('Incomplete · 1 credit refunded')).toBeOnTheScreen();
  });

  test('that fails midway can be bought again', async () => {
    const { job } = await reading();

    job.fail();

    expect(await button('Read aloud · 1 credit')).toBeOnTheScreen();
  });

  test('is not charged for while a recording is running', async () => {
    const app = await recording(5);
    await goTo('/chat');
    await exchange(app, 'Tea?', 'Boil the water.');

    await tap('Read aloud · 1 credit');

    expect(await screen.findByText('Finish the recording or call first.')).toBeOnTheScreen();
    expect(await app.query((sql) => sql`SELECT id FROM jobs WHERE tool = 'tts'`)).toEqual([]);
  });
});

describe('dictation', () => {
  const SAID = { segments: [{ start: 0, end: 2, speaker: 1, text: 'Why is the sky blue?' }] };
  const typed = () => screen.findByDisplayValue('Why is the sky blue?');

  async function dictated() {
    const app = await dictating();
    await tap('Done · 1 credit');
    (await app.nextJob()).succeed(SAID);
    return app;
  }

  test('puts what was said into the input', async () => {
    await dictated();

    expect(await typed()).toBeOnTheScreen();
  });

  test('leaves nothing behind but its text', async () => {
    const app = await dictated();
    await typed();

    expect(await app.query((sql) => sql`SELECT id FROM items`)).toEqual([]);
    expect(app.device.files.paths()).toEqual([]);
  });

  test('shows the price of each minute as it begins', async () => {
    await dictating(61);

    expect(await button('Done · 2 credits')).toBeOnTheScreen();
  });

  test('that is discarded leaves no file', async () => {
    const app = await dictating();

    await tap('Discard dictation');

    await waitFor(() => expect(app.device.files.paths()).toEqual([]));
  });

  test('that fails can be sent again without saying it again', async () => {
    const app = await dictating();
    await tap('Done · 1 credit');
    (await app.nextJob()).fail();

    await tap('Retry · 1 credit');
    (await app.nextJob()).succeed(SAID);

    expect(await typed()).toBeOnTheScreen();
  });

  test('stops listening when the user leaves', async () => {
    const { microphone } = (await dictating()).device.audio;

    await goBack();

    await waitFor(() => expect(microphone.isOpen).toBe(false));
  });

  test('is kept when the user leaves', async () => {
    await dictating();

    await goBack();
    await goTo('/chat');

    expect(await button('Insert · 1 credit')).toBeOnTheScreen();
  });

  test('does not listen to a user who left while the microphone was opening', async () => {
    const { audio } = (await inChat()).device;
    const wake = audio.wakeSlowly();
    await tap('Dictate · 1 credit');
    await goBack();

    await act(wake);

    await waitFor(() => expect(audio.microphone.isOpen).toBe(false));
  });

  test('keeps the screen awake, since a locked phone would stop listening', async () => {
    await dictating();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('survives the app being killed mid-sentence', async () => {
    const app = await dictating();
    // A killed app gets no chance to close the microphone.
    jest.spyOn(app.device.audio.recorder, 'stop').mockResolvedValue();

    await app.kill();
    app.device.audio = fakeAudio(app.device.files);
    await app.open('/chat');

    expect(await button('Insert · 1 credit')).toBeOnTheScreen();
  });

  describe('whose text arrives after the user has left', () => {
    async function readyOnHome() {
      const app = await dictating();
      await tap('Done · 1 credit');
      const job = await app.nextJob();
      await goBack();
      job.succeed(SAID);
      await waitFor(() => expect(job.received).toBe(true));
      return app;
    }

    test('waits on Home, also over a relaunch', async () => {
      const app = await readyOnHome();
      await app.kill();
      await app.open();

      await tap('Transcribe: Ready');

      expect(await typed()).toBeOnTheScreen();
    });

    test('is not paid for again if its row on Home is closed', async () => {
      const app = await readyOnHome();
      await tap('Close');
      await waitFor(() => expect(screen.queryByText('Transcribe: Ready')).toBeNull());

      await app.kill();
      await app.open('/chat');

      expect(await typed()).toBeOnTheScreen();
    });
  });

  test('meets the paywall before anything is said', async () => {
    const app = await newUser();
    await app.open();

    await tap('Dictate a question');

    expect(await button(/^Subscribe/)).toBeOnTheScreen();
    expect(app.device.audio.microphone.isOpen).toBe(false);
  });

  test('explains a denied microphone', async () => {
    const app = await inChat();
    app.device.permissions.granted.microphone = false;

    await tap('Dictate · 1 credit');

    expect(await button('Open settings')).toBeOnTheScreen();
  });
});
