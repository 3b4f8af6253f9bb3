import { screen } from '@testing-library/react-native';
import { tap } from '../../../test/app.tsx';
import { ask, inChat, send } from '../../../test/chatting.ts';
import { refusal } from '../../../test/mock-jobs.ts';

async function withAttachment() {
  const app = await inChat();
  await tap('Attach a photo');
  await tap('Choose a photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  return app;
}

test('an attached photo goes with the question', async () => {
  const app = await withAttachment();

  const { input } = await ask(app, 'What is this?');

  expect(input.messages).toEqual([
    { role: 'user', text: 'What is this?', uploadId: app.backend.uploads[0].id },
  ]);
});

test('a photo that is removed leaves no file', async () => {
  const { device } = await withAttachment();

  await tap('Remove photo');

  expect(device.files.paths()).toEqual([]);
});

test('backing out of the picker keeps the photo that was attached', async () => {
  const app = await withAttachment();
  app.device.photos.next = null;

  await tap('Attach a photo');
  await tap('Take a photo');

  expect((await ask(app)).input.messages[0]).toHaveProperty('uploadId');
});

test('a text question after a rejected attachment is sent without it', async () => {
  const app = await withAttachment();
  app.backend.override('post', '/v1/uploads', () => refusal(415, 'unsupported_media'));
  await send('What is this?');
  await screen.findByText('Nothing was charged');

  const { input } = await ask(app, 'What is a kiln?');

  expect(input.messages).toEqual([{ role: 'user', text: 'What is a kiln?' }]);
});

test('a photo opens on the whole screen, with buttons to zoom', async () => {
  await withAttachment();

  await tap('View full screen');

  expect(await screen.findByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
});
