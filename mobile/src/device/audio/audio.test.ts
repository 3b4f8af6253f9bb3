import { fakeAudio } from '../../../test/fake-audio.ts';
import { fakeFiles } from '../../../test/fake-files.ts';

const SONG = { id: 'song', title: 'Song', paths: ['song.mp3'] };
const READING = { id: 'reading', title: 'Tides', paths: ['1.wav'], growing: true };
const TWO_PARTS = { paths: ['1.wav', '2.wav'], growing: true };

async function playing(track) {
  const audio = fakeAudio(fakeFiles());
  await audio.player.play(track);
  return audio;
}

async function recording() {
  const audio = fakeAudio(fakeFiles());
  await audio.recorder.start({ id: 'memo', use: 'recording' }, 60);
  return audio;
}

describe('one thing at a time', () => {
  test('a new track takes the place of the one that is playing', async () => {
    const { player, speaker } = await playing(READING);

    await player.play(SONG);

    expect(speaker).toMatchObject({ path: 'song.mp3', playing: true });
  });

  test('a video silences a track', async () => {
    const { claim, speaker, mode } = await playing(SONG);

    await claim('video', jest.fn());

    expect([speaker.playing, mode()]).toEqual([false, 'video']);
  });

  test('a video is told when a track takes over', async () => {
    const { claim, player } = fakeAudio(fakeFiles());
    const onLost = jest.fn();
    await claim('video', onLost);

    await player.play(SONG);

    expect(onLost).toHaveBeenCalledTimes(1);
  });

  test('a late release leaves the next holder alone', async () => {
    const { claim } = fakeAudio(fakeFiles());
    const releaseVideo = await claim('video', jest.fn());
    await claim('call', jest.fn());

    releaseVideo();

    expect(await claim('video', jest.fn())).toBeNull();
  });

  test('no track plays during a recording', async () => {
    const { player } = await recording();

    await player.play(SONG);

    expect(player.getState().playing).toBe(false);
  });

  test('a call cannot cut off a recording', async () => {
    const { claim, microphone } = await recording();

    await claim('call', jest.fn());

    expect(microphone.isOpen).toBe(true);
  });

  test('a recording that the system ends frees the audio', async () => {
    const { recorder, microphone, isBusy } = await recording();

    microphone.end();
    await recorder.ended();

    expect(isBusy()).toBe(false);
  });
});

describe('a growing track', () => {
  test('waits for its next part, then goes on', async () => {
    const { player, speaker } = await playing(READING);
    speaker.finish();

    player.extend('reading', TWO_PARTS);

    expect(speaker).toMatchObject({ path: '2.wav', playing: true });
  });

  test('is not restarted by a part that arrives early', async () => {
    const { player, speaker } = await playing(READING);
    speaker.report({ position: 3 });

    player.extend('reading', TWO_PARTS);

    expect(speaker).toMatchObject({ path: '1.wav', position: 3 });
  });

  test('stays paused when a part arrives', async () => {
    const { player, speaker } = await playing(READING);
    speaker.finish();
    player.pause('reading');

    player.extend('reading', TWO_PARTS);

    expect(speaker.playing).toBe(false);
  });

  test('falls silent when its parts are withdrawn', async () => {
    const { player, speaker } = await playing(READING);

    player.extend('reading', { paths: [], growing: false });

    expect(speaker.playing).toBe(false);
  });

  test('ends when it turns out to have no more parts', async () => {
    const { player, speaker } = await playing(READING);
    speaker.finish();

    player.extend('reading', { paths: ['1.wav'], growing: false });

    expect(player.getState().track).toBeNull();
  });
});

test('a pause by the system keeps the place', async () => {
  const { player, speaker } = await playing(SONG);

  speaker.report({ playing: false, position: 12 });

  expect(player.getState()).toMatchObject({ track: SONG, playing: false, position: 12 });
});

test('a track that is stopped while it is starting makes no sound', async () => {
  const { player, speaker } = fakeAudio(fakeFiles());
  const starting = player.play(SONG);

  player.stop('song');
  await starting;

  expect(speaker.playing).toBe(false);
});
