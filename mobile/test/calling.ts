import { screen } from '@testing-library/react-native';
import { subscriber, tap } from './app.tsx';
import { mockCalls } from './mock-calls.ts';

export const START = 'Start · 1 credit a minute';

/** A subscriber on the screen of Voice or Interpret. */
export async function atCallScreen(tool, wallet) {
  const app = await subscriber(wallet);
  const calls = mockCalls(app.backend);
  await app.open(`/${tool}`);
  return { ...app, calls, audio: app.device.callAudio };
}

export async function inCall(tool, wallet) {
  const app = await atCallScreen(tool, wallet);
  await tap(START);
  await screen.findByText('Listening');
  return { ...app, call: app.calls[0] };
}

/** One whole turn, heard to its end. */
export async function exchange({ call, audio }, { heard, reply, language, samples }) {
  const turn = call.hear(heard, language);
  turn.reply(reply, samples);
  turn.finish();
  await screen.findByText('Speaking');
  audio.finishPlaying();
  await screen.findByText('Listening');
}
