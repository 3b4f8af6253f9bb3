import { screen } from '@testing-library/react-native';
import { inTool, tap, type } from './app.tsx';

export const inChat = (options) => inTool('/chat', options);

export async function send(question) {
  await type(/^Ask (anything|a follow-up)$/, question);
  await tap('Send · 1 credit');
}

/** Sends a question, and gives its job for the test to answer. */
export async function ask(app, question = 'Why is the sky blue?') {
  await send(question);
  return app.nextJob();
}

/** Sends a question, and waits until its answer is on screen. */
export async function exchange(app, question, answer) {
  const job = await ask(app, question);
  job.succeed(answer);
  await screen.findByText(answer);
  return job;
}
