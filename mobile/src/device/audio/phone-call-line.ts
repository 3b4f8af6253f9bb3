import { CALL } from '@multitool/contract';
import { Platform } from 'react-native';
import { AudioContext, AudioManager, AudioRecorder } from 'react-native-audio-api';
import type { CallLine, LineEvents } from './call-audio.ts';

const FRAME = { sampleRate: CALL.microphoneHz, channelCount: 1, bufferLength: 1024 };
const HEADSET_CHECK_MS = 250;

function watchHeadset(onUnplugged: () => void): { remove: () => void } {
  if (Platform.OS === 'ios') {
    return AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') onUnplugged();
    });
  }
  // On Android the library sends no such event, and moves to the loudspeaker by itself.
  let outputs = 0;
  async function countOutputs() {
    const { availableOutputs } = await AudioManager.getDevicesInfo();
    if (availableOutputs.length < outputs) onUnplugged();
    outputs = availableOutputs.length;
  }
  const timer = setInterval(() => void countOutputs(), HEADSET_CHECK_MS);
  return { remove: () => clearInterval(timer) };
}

/** Takes the native session. Gives the function that lets it go. */
function holdSession({ onInterrupted }: LineEvents): () => Promise<void> {
  // This category ignores the silent switch, but would use the earpiece without the first option.
  // Android plays a call as media, which goes to the loudspeaker.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'playAndRecord',
    iosMode: 'default',
    iosOptions: ['defaultToSpeaker', 'allowBluetoothHFP'],
    iosAllowHaptics: true,
  });
  // On Android this also asks for audio focus, which pauses other apps until the call is over.
  AudioManager.observeAudioInterruptions('gainTransientExclusive');
  const subscriptions = [
    AudioManager.addSystemEventListener('interruption', ({ type }) => {
      if (type === 'began') onInterrupted();
    }),
    watchHeadset(onInterrupted),
  ];

  return () => {
    for (const subscription of subscriptions) subscription.remove();
    AudioManager.observeAudioInterruptions(false);
    return AudioManager.setAudioSessionActivity(false);
  };
}

function createSpeaker({ onPlayed }: LineEvents) {
  // The queue does not resample, so the context runs at the rate of the sound.
  const context = new AudioContext({ sampleRate: CALL.speakerHz });
  const queue = context.createBufferQueueSource();
  const waiting = new Set<string>();
  queue.connect(context.destination);
  queue.onBufferEnded = ({ bufferId }) => {
    if (waiting.delete(bufferId)) onPlayed();
  };

  return {
    async start() {
      await context.resume();
      // Left out, the offset defaults to a value that the library itself rejects.
      queue.start(0, 0);
    },
    play: (samples: Float32Array<ArrayBuffer>) => {
      const buffer = context.createBuffer(1, samples.length, CALL.speakerHz);
      buffer.copyToChannel(samples, 0);
      waiting.add(queue.enqueueBuffer(buffer));
    },
    hush: () => {
      waiting.clear();
      queue.clearBuffers();
    },
    close() {
      queue.onBufferEnded = null;
      return context.close();
    },
  };
}

function createMicrophone({ onHeard, onInterrupted }: LineEvents) {
  const recorder = new AudioRecorder();
  return {
    async start() {
      recorder.onError(onInterrupted);
      recorder.onAudioReady(FRAME, ({ buffer }) => onHeard(buffer.getChannelData(0)));
      const result = await recorder.start();
      if (result.status === 'error') throw new Error(result.message);
    },
    close() {
      recorder.clearOnAudioReady();
      recorder.clearOnError();
      return recorder.stop();
    },
  };
}

export async function openPhoneLine(events: LineEvents): Promise<CallLine> {
  const speaker = createSpeaker(events);
  const microphone = createMicrophone(events);
  const releaseSession = holdSession(events);

  // After an interruption the system has stopped some of these already, and says so with an error.
  async function close() {
    await Promise.allSettled([microphone.close(), speaker.close()]);
    await Promise.allSettled([releaseSession()]);
  }

  try {
    await AudioManager.setAudioSessionActivity(true);
    await microphone.start();
    await speaker.start();
  } catch (error) {
    await close();
    throw error;
  }
  return { play: speaker.play, hush: speaker.hush, close };
}
