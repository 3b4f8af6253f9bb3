import { screen } from '@testing-library/react-native';
import { subscriber, tap } from './app.tsx';

const LINES = [
  { start: 0, end: 4, speaker: 1, text: 'Shall we begin?' },
  { start: 42, end: 45, speaker: 2, text: 'Sales are up.' },
];

export const button = (name) => screen.findByRole('button', { name });

/** Records for so long, and leaves the recording running. */
export async function recording(seconds, user) {
  const app = user ?? (await subscriber());
  app.backend.uploadKind = { kind: 'audio', durationSeconds: seconds };
  await app.open('/transcribe');
  await tap('Record');
  await screen.findByRole('button', { name: 'Finish' });
  await app.device.audio.microphone.hear(seconds);
  return app;
}

/** Dictates for so long from Home, and leaves the microphone listening. */
export async function dictating(seconds = 5) {
  const app = await subscriber();
  app.backend.uploadKind = { kind: 'audio', durationSeconds: seconds };
  await app.open();
  await tap('Dictate a question');
  await screen.findByLabelText('Listening');
  await app.device.audio.microphone.hear(seconds);
  return app;
}

/** Opens Transcribe with a file of this length waiting in the picker. */
export async function aboutToImport(durationSeconds, options) {
  const app = await subscriber(options);
  app.backend.uploadKind = { kind: 'audio', durationSeconds };
  app.device.audio.offerFile('Memo.M4A', 'sound');
  await app.open('/transcribe');
  return app;
}

export async function imported(durationSeconds, options) {
  const app = await aboutToImport(durationSeconds, options);
  await tap('Import a file');
  return app;
}

/** Taps the button that pays, and waits for the transcript. */
export async function transcribe(app, label, segments = LINES) {
  await tap(label);
  const job = await app.nextJob();
  job.succeed({ segments });
  await screen.findByText(segments[0].text);
  return job;
}
