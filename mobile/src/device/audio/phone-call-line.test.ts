import { Platform } from 'react-native';
import { AudioContext, AudioManager, AudioRecorder } from 'react-native-audio-api';
import { phoneCallAudio } from './call-audio.ts';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioRecorder: jest.fn(),
  AudioManager: {},
}));

jest.useFakeTimers();

const mocksOf = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));

function nativeAudio(startResult = { status: 'success' }) {
  const system = {};
  const availableOutputs = [{ id: 'loudspeaker' }, { id: 'headset' }];
  let buffers = 0;
  const queue = {
    ...mocksOf('connect', 'start', 'clearBuffers'),
    enqueueBuffer: () => String(buffers++),
  };
  const recorder = {
    ...mocksOf('onError', 'onAudioReady', 'clearOnError', 'clearOnAudioReady', 'stop'),
    start: async () => startResult,
  };
  AudioRecorder.mockReturnValue(recorder);
  AudioContext.mockReturnValue({
    ...mocksOf('resume', 'close'),
    createBufferQueueSource: () => queue,
    createBuffer: () => mocksOf('copyToChannel'),
  });
  Object.assign(AudioManager, {
    ...mocksOf('setAudioSessionOptions', 'setAudioSessionActivity', 'observeAudioInterruptions'),
    getDevicesInfo: async () => ({ availableOutputs }),
    addSystemEventListener(name, listener) {
      system[name] = listener;
      return mocksOf('remove');
    },
  });

  async function unplugHeadset() {
    availableOutputs.pop();
    if (Platform.OS === 'ios') system.routeChange({ reason: 'OldDeviceUnavailable' });
    await jest.advanceTimersByTimeAsync(1000);
  }

  const events = mocksOf('onHeard', 'onPlayed', 'onInterrupted');
  const release = jest.fn();
  const open = () => phoneCallAudio({ claim: async () => release }).open(events);
  return { open, unplugHeadset, system, queue, recorder, release, ...events };
}

test('with no headset a call uses the loudspeaker, even with the silent switch on', async () => {
  await nativeAudio().open();

  expect(AudioManager.setAudioSessionOptions.mock.lastCall[0]).toMatchObject({
    iosCategory: 'playAndRecord',
    iosOptions: expect.arrayContaining(['defaultToSpeaker']),
  });
});

test('sound is taken at 16 kHz in mono', async () => {
  const { open, recorder } = nativeAudio();

  await open();

  expect(recorder.onAudioReady.mock.lastCall[0]).toMatchObject({
    sampleRate: 16_000,
    channelCount: 1,
  });
});

test('sound is played at 24 kHz', async () => {
  await nativeAudio().open();

  expect(AudioContext).toHaveBeenCalledWith({ sampleRate: 24_000 });
});

test('a phone call interrupts the call', async () => {
  const { open, system, onInterrupted } = nativeAudio();
  await open();

  system.interruption({ type: 'began' });

  expect(onInterrupted).toHaveBeenCalled();
});

test('an unplugged headset interrupts the call', async () => {
  const { open, unplugHeadset, onInterrupted } = nativeAudio();
  await open();
  await jest.advanceTimersByTimeAsync(5000);

  await unplugHeadset();

  expect(onInterrupted).toHaveBeenCalledTimes(1);
});

test('late word of a hushed sound is not taken for the end of the next one', async () => {
  const { open, queue, onPlayed } = nativeAudio();
  const line = await open();
  line.play(new Float32Array(10));
  line.hush();
  line.play(new Float32Array(10));

  queue.onBufferEnded({ bufferId: '0' });
  queue.onBufferEnded({ bufferId: '1' });

  expect(onPlayed).toHaveBeenCalledTimes(1);
});

test("a microphone that will not start gives the phone's audio back", async () => {
  const { open, release } = nativeAudio({ status: 'error', message: 'In use' });

  await expect(open()).rejects.toThrow('In use');

  expect(AudioManager.setAudioSessionActivity).toHaveBeenLastCalledWith(false);
  expect(release).toHaveBeenCalled();
});
