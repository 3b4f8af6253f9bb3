import { screen, waitFor } from '@testing-library/react-native';
import { goBack, goTo, newUser, subscriber, tap } from '../../../test/app.tsx';
import { exchange, inChat } from '../../../test/chatting.ts';
import { fakeAudio } from '../../../test/fake-audio.ts';
import { recording } from '../../../test/transcribing.ts';
import { VOICE } from '../../storage/settings.ts';

const button = (name) => screen.findByRole('button', { name });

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

  test('starts with the first part, and goes on to each that follows', async () => {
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

  test('that fails midway says so, is refunded, and has its price again', async () => {
    const { job } = await reading();

    job.fail();

    expect(await screen.findByText('Incomplete · 1 credit refunded')).toBeOnTheScreen();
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

  async function dictating(seconds = 5) {
    const app = await subscriber();
    app.backend.uploadKind = { kind: 'audio', durationSeconds: seconds };
    await app.open();
    await tap('Dictate a question');
    await screen.findByLabelText('Listening');
    await app.device.audio.microphone.hear(seconds);
    return app;
  }

  test('puts what was said into the input, and nothing into History', async () => {
    const app = await dictating();

    await tap('Done · 1 credit');
    (await app.nextJob()).succeed(SAID);

    expect(await typed()).toBeOnTheScreen();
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

  test('stops listening when the user leaves, and is kept', async () => {
    const app = await dictating();

    await goBack();
    await goTo('/chat');

    expect(await button('Insert · 1 credit')).toBeOnTheScreen();
    expect(app.device.audio.microphone.isOpen).toBe(false);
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

  test('whose text arrives after the user has left waits on Home, also over a relaunch', async () => {
    const app = await dictating();
    await tap('Done · 1 credit');
    const job = await app.nextJob();
    await goBack();
    job.succeed(SAID);
    await waitFor(() => expect(job.received).toBe(true));
    await app.kill();
    await app.open();

    await tap('Transcribe: Ready');

    expect(await typed()).toBeOnTheScreen();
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
