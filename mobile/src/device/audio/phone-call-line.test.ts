import { AudioContext, AudioManager, AudioRecorder } from 'react-native-audio-api';
import { phoneCallAudio } from './call-audio.ts';

jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(),
  AudioRecorder: jest.fn(),
  AudioManager: {},
}));

const mocksOf = (...names) => Object.fromEntries(names.map((name) => [name, jest.fn()]));

function nativeAudio(startResult = { status: 'success' }) {
  const system = {};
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
    addSystemEventListener(name, listener) {
      system[name] = listener;
      return mocksOf('remove');
    },
  });

  const events = mocksOf('onHeard', 'onPlayed', 'onInterrupted');
  const release = jest.fn();
  const open = () => phoneCallAudio({ claim: async () => release }).open(events);
  return { open, system, queue, recorder, release, ...events };
}

test('with no headset a call uses the loudspeaker, even with the silent switch on', async () => {
  await nativeAudio().open();

  expect(AudioManager.setAudioSessionOptions.mock.lastCall[0]).toMatchObject({
    iosCategory: 'playAndRecord',
    iosOptions: expect.arrayContaining(['defaultToSpeaker']),
  });
});

test('sound is taken at 16 kHz in mono, and played at 24 kHz', async () => {
  const { open, recorder } = nativeAudio();

  await open();

  expect(recorder.onAudioReady.mock.lastCall[0]).toMatchObject({
    sampleRate: 16_000,
    channelCount: 1,
  });
  expect(AudioContext).toHaveBeenCalledWith({ sampleRate: 24_000 });
});

test.each([
  ['a phone call', 'interruption', { type: 'began' }],
  ['an unplugged headset', 'routeChange', { reason: 'OldDeviceUnavailable' }],
])('%s interrupts the call', async (_, name, event) => {
  const { open, system, onInterrupted } = nativeAudio();
  await open();

  system[name](event);

  expect(onInterrupted).toHaveBeenCalled();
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
