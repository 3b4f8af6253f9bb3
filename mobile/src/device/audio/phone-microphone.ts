import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  type RecorderState,
  type RecordingOptions,
} from 'expo-audio';
import { Platform } from 'react-native';
import { CAPTURE_FOLDER } from './capture-folder.ts';
import type { Microphone, MicrophoneEvents, MicrophoneStatus } from './driver.ts';

const STATUS_INTERVAL_MS = 100;
const SILENT_DECIBELS = -55;

// A bare AAC stream can be read up to its last frame, while an M4A that was never closed is lost.
const SOUND = { extension: '.aac', sampleRate: 16_000, numberOfChannels: 1, bitRate: 32_000 };

// No file name: iOS opens the recorder again when its media service restarts, which would empty
// a file of the same name.
const OPTIONS: Partial<RecordingOptions> = {
  ...SOUND,
  directory: 'document',
  isMeteringEnabled: true,
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  android: { outputFormat: 'aac_adts', audioEncoder: 'aac' },
};

function createRecorder() {
  const { ios, android, ...shared } = OPTIONS;
  // The constructor takes one platform's options, laid flat.
  return new AudioModule.AudioRecorder({ ...shared, ...(Platform.OS === 'ios' ? ios : android) });
}

function statusOf(state: RecorderState): MicrophoneStatus {
  const { isRecording, durationMillis, metering = SILENT_DECIBELS } = state;
  const level = Math.min(1, Math.max(0, 1 - metering / SILENT_DECIBELS));
  return { paused: !isRecording, seconds: durationMillis / 1000, level };
}

export async function openMicrophone(
  maxSeconds: number,
  events: MicrophoneEvents,
): Promise<Microphone> {
  const recorder = createRecorder();
  try {
    await recorder.prepareToRecordAsync(OPTIONS);
    // A native limit holds under a locked screen, where Android runs no JavaScript timers.
    recorder.record({ forDuration: maxSeconds });
  } catch (error) {
    recorder.release();
    throw error;
  }
  const subscription = recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
    if (isFinished) events.onEnded();
  });
  const timer = setInterval(
    () => events.onStatus(statusOf(recorder.getStatus())),
    STATUS_INTERVAL_MS,
  );
  const uri = recorder.uri ?? '';

  return {
    path: `${CAPTURE_FOLDER}${uri.slice(uri.lastIndexOf('/'))}`,
    pause: () => recorder.pause(),
    resume() {
      recorder.record();
      // During a phone call iOS records nothing, yet the status would show a running clock.
      if (!recorder.isRecording) recorder.pause();
    },
    async close() {
      clearInterval(timer);
      subscription.remove();
      try {
        await recorder.stop();
      } finally {
        recorder.release();
      }
    },
  };
}
