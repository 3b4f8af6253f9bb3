import { LIMITS, startedMinutes } from '@multitool/contract';
import { AudioModule, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';
import { lazyAudioDriver } from '../lazy-adapters.tsx';
import { createAudio } from './audio.ts';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  AudioQuality: { HIGH: 96 },
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ delete: jest.fn() })) }));

jest.useFakeTimers();

const phoneAudio = () =>
  createAudio(lazyAudioDriver(), { uri: (path) => `file:///documents/${path}` });

/** A native object whose methods are mocks. `emit` sends its listener an event. */
function nativeObject(methods, fields) {
  const object = Object.fromEntries(methods.split(' ').map((name) => [name, jest.fn()]));
  object.addListener = (_, listener) => {
    object.emit = listener;
    return { remove: jest.fn() };
  };
  return Object.assign(object, fields);
}

async function play(fromSeconds) {
  const native = nativeObject(
    'replace play pause seekTo setActiveForLockScreen clearLockScreenControls release',
  );
  createAudioPlayer.mockReturnValue(native);
  const { player } = phoneAudio();
  await player.play({ id: 'memo', title: 'Memo', paths: ['memo.m4a'] }, fromSeconds);
  return { native, player };
}

/** As on iOS, its status says what it was last told to do, and its property what it is doing. */
function nativeRecorder() {
  const status = { durationMillis: 1500, metering: -11 };
  const native = nativeObject('prepareToRecordAsync stop release', {
    uri: 'file:///documents/folder/recording-1.aac',
    isMicrophoneFree: true,
    getStatus: () => status,
    pause: () => (status.isRecording = native.isRecording = false),
    record: jest.fn(() => {
      status.isRecording = true;
      native.isRecording = native.isMicrophoneFree;
    }),
  });
  return native;
}

async function record() {
  const native = nativeRecorder();
  AudioModule.AudioRecorder.mockImplementation(() => native);
  const { recorder } = phoneAudio();
  const take = await recorder.start({ id: 'memo', use: 'recording' }, LIMITS.recordingMinutes);
  return { native, recorder, take, options: native.prepareToRecordAsync.mock.calls[0][0] };
}

describe('playing', () => {
  test('uses the loudspeaker, even with the silent switch on', async () => {
    await play();

    expect(setAudioModeAsync).toHaveBeenCalledWith(
      expect.objectContaining({ playsInSilentMode: true, shouldRouteThroughEarpiece: false }),
    );
  });

  test('goes on under a locked screen', async () => {
    await play();

    expect(setAudioModeAsync.mock.calls[0][0]).toMatchObject({ shouldPlayInBackground: true });
  });

  test('has controls on the lock screen', async () => {
    const { native } = await play();

    expect(native.setActiveForLockScreen).toHaveBeenCalledWith(
      true,
      { title: 'Memo' },
      expect.anything(),
    );
  });

  test('from a given second seeks exactly, once the file has loaded', async () => {
    const { native } = await play(42);

    native.isLoaded = true;
    native.emit({ isLoaded: true, currentTime: 0 });

    expect(native.seekTo.mock.calls).toEqual([[42, 0, 0]]);
  });

  test('shows as paused after a phone call or an unplugged headset', async () => {
    const { native, player } = await play();

    native.emit({ isLoaded: true, timeControlStatus: 'paused', currentTime: 7, duration: 60 });

    expect(player.getState()).toMatchObject({ playing: false, position: 7 });
  });

  test.each([{ didJustFinish: true }, { error: 'Cannot open' }])(
    'lets go of the player and the lock screen after %o',
    async (status) => {
      const { native } = await play();

      native.emit(status);

      expect(native.clearLockScreenControls).toHaveBeenCalled();
      expect(native.release).toHaveBeenCalled();
    },
  );
});

describe('recording', () => {
  test('goes on under a locked screen', async () => {
    await record();

    expect(setAudioModeAsync.mock.calls[0][0]).toMatchObject({ allowsBackgroundRecording: true });
  });

  test('writes a stream that a crash cannot spoil, outside the cache', async () => {
    const { options, take, recorder } = await record();

    expect(options).toMatchObject({ directory: 'document', android: { outputFormat: 'aac_adts' } });
    expect(take.path).toBe(`${recorder.captureFolder}/recording-1${options.extension}`);
  });

  test('for the longest time fits the upload limit', async () => {
    const { native, options } = await record();
    const { forDuration } = native.record.mock.calls[0][0];

    expect((options.bitRate / 8) * forDuration).toBeLessThan(LIMITS.audioBytes);
  });

  test('for the longest time is 60 paid minutes', async () => {
    const { native } = await record();

    expect(startedMinutes(native.record.mock.calls[0][0].forDuration)).toBe(60);
  });

  test('reports its time and level', async () => {
    const { recorder } = await record();

    jest.advanceTimersByTime(100);

    expect(recorder.getState()).toMatchObject({ seconds: 1.5, level: 0.8 });
  });

  test.each([
    ['goes on after Resume', true, false],
    ['stays paused after Resume while a phone call has the microphone', false, true],
  ])('%s', async (_, isMicrophoneFree, paused) => {
    const { native, recorder } = await record();
    recorder.setPaused(true);
    native.isMicrophoneFree = isMicrophoneFree;

    recorder.setPaused(false);
    jest.advanceTimersByTime(100);

    expect(recorder.getState().paused).toBe(paused);
  });

  test('ends with its file even if the recorder fails to stop', async () => {
    const { native, recorder } = await record();
    native.stop.mockRejectedValue(new Error('The media service has died'));

    native.emit({ isFinished: true, hasError: true });
    await recorder.ended();

    expect(recorder.getState()).toBeNull();
    expect(native.release).toHaveBeenCalled();
  });
});

test("a picked file is deleted only on iOS, where it is a copy and not the user's own", async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'Memo.m4a', uri: 'picked', size: 1 }] });

  (await phoneAudio().pickFile()).release();

  expect(File.mock.calls).toEqual(Platform.OS === 'ios' ? [['picked']] : []);
});
