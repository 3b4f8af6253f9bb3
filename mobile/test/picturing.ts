import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { tap, type } from './app.tsx';
import { photoFile } from './fake-photos.tsx';

export async function startImage(prompt = 'A red kite') {
  await type('Describe the picture', prompt);
  await tap(/^Generate( again)? · 4 credits$/);
}

export async function startEdit(prompt = 'Make it blue') {
  await tap('Choose a photo');
  await type('Describe the change', prompt);
  await tap('Edit photo · 5 credits');
}

/** Ends the next job with a file that shows something, and waits until the phone has it. */
export async function deliver(app, shows, name = 'out.jpg') {
  const job = await app.nextJob();
  job.succeed(job.file(name, photoFile({ shows, width: 1024, height: 1024 })));
  // Coming to the front polls at once.
  await app.setAppState('active');
  await waitFor(() => expect(job.received).toBe(true));
  return job;
}

/** What each photo that was uploaded shows, and its size. */
export const photosSent = (app) => app.backend.uploads.map(({ bytes }) => JSON.parse(bytes));

export const balanceOf = (credits) =>
  screen.findByRole('button', { name: `Balance: ${credits} credits` });

/** What the picture in the middle of the screen shows. */
export async function pictureShown({ device: { files } }) {
  const frame = await screen.findByRole('button', { name: 'View full screen' });
  const [{ props }] = frame.queryAll(({ props }) => props.source);
  return JSON.parse(await files.read(props.source.uri.replace(files.uri(''), ''))).shows;
}

/** Moves a handle by one step, as a screen reader does. */
export async function adjust(name, actionName) {
  const handle = await screen.findByRole('adjustable', { name });
  await fireEvent(handle, 'accessibilityAction', { nativeEvent: { actionName } });
}
