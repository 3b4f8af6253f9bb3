import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { goBack, goTo, inTool, newUser, tap, type } from '../../../test/app.tsx';
import { balanceOf, deliver, pictureShown, startImage } from '../../../test/picturing.ts';
import { sharedFile } from '../../../test/writing.ts';

async function withKite() {
  const app = await inTool('/image');
  await startImage('A red kite');
  await deliver(app, 'a kite');
  return app;
}

async function afterServerError() {
  const app = await inTool('/image');
  await startImage();
  (await app.nextJob()).fail();
  await screen.findByText('4 credits refunded');
}

describe('generating', () => {
  test('with no subscription, Generate opens the paywall', async () => {
    await (await newUser()).open();
    await tap('Image');

    await startImage();

    expect(await screen.findByText('Thirteen AI tools, one plan')).toBeOnTheScreen();
  });

  test('an image takes the balance from 500 to 496', async () => {
    await withKite();

    expect(await balanceOf(496)).toBeOnTheScreen();
  });

  test("the ledger lists an image's spend", async () => {
    await withKite();

    await tap(/^Balance/);

    expect(await screen.findByText('−4')).toBeOnTheScreen();
  });

  test('with a balance of 3, "Not enough credits" takes the place of a job', async () => {
    const app = await inTool('/image', { credits: 3 });

    await startImage();

    await screen.findByRole('heading', { name: 'Not enough credits' });
    expect(await app.query((sql) => sql`SELECT id FROM jobs`)).toEqual([]);
    expect(app.backend.jobs).toEqual([]);
  });

  test('after a server error the 4 credits are back', async () => {
    await afterServerError();

    expect(await balanceOf(500)).toBeOnTheScreen();
  });

  test('after a server error the ledger lists both entries', async () => {
    await afterServerError();

    await tap(/^Balance/);

    await waitFor(() => expect(screen.getAllByText(/^[−+]4$/)).toHaveLength(2));
  });

  test('Retry sends the same prompt and aspect ratio', async () => {
    const app = await inTool('/image');
    await tap('16:9', 'radio');
    await startImage('A red kite');
    (await app.nextJob()).fail('busy');

    await tap('Retry · 4 credits');

    expect((await app.nextJob()).input).toEqual({ prompt: 'A red kite', aspectRatio: '16:9' });
  });

  test('a prompt of 1,001 characters cannot be sent', async () => {
    await inTool('/image');

    await type('Describe the picture', 'a'.repeat(1001));

    await screen.findByText('1 character too many');
    expect(screen.getByRole('button', { name: 'Generate · 4 credits' })).toBeDisabled();
  });

  test('a picture that does not fit on the phone is fetched later at no cost', async () => {
    const app = await inTool('/image');
    app.device.files.full = true;
    await startImage();
    const job = await app.nextJob();
    job.succeed(job.file('out.jpg'));
    await screen.findByText('Your phone is out of space');

    app.device.files.full = false;

    await screen.findByRole('button', { name: 'Save' });
    expect(await balanceOf(496)).toBeOnTheScreen();
  });
});

describe('a picture', () => {
  test('can be saved to the gallery', async () => {
    const { device } = await withKite();

    await tap('Save');

    await screen.findByText('Saved to your gallery');
    expect(device.photos.saveToGallery.mock.lastCall[0]).toMatch(/out\.jpg$/);
  });

  test('that the gallery may not take points to settings', async () => {
    const { device } = await withKite();
    device.photos.saveToGallery.mockResolvedValue(false);

    await tap('Save');
    await tap('Open settings');

    expect(device.permissions.openSettings).toHaveBeenCalled();
  });

  test.each(['Edit', 'Animate'])('is already in place when %s opens', async (action) => {
    const app = await withKite();

    await tap(action);

    await screen.findByRole('button', { name: 'Remove photo' });
    expect(await pictureShown(app)).toBe('a kite');
  });

  test('can be shared from History offline, under a name from its prompt', async () => {
    const app = await withKite();
    await app.setOnline(false);
    await goTo('/history');
    await tap(/A red kite/);

    await tap('Share');

    expect((await sharedFile(app)).name).toMatch(/^A red kite \w{6}\.jpg$/);
  });

  test('still opens after the documents folder has moved', async () => {
    const app = await withKite();
    await app.kill();
    app.device.files.documents = 'file:///after-update';

    await app.open('/history');
    await tap(/A red kite/);

    expect(await pictureShown(app)).toBe('a kite');
  });
});

test('deleting one of three pictures and then Clear all leaves no item and no file', async () => {
  const app = await inTool('/image');
  for (const subject of ['A kite', 'A boat', 'A fox']) {
    await startImage(subject);
    await deliver(app, subject);
  }
  await goBack();
  await goTo('/history');

  await fireEvent(await screen.findByRole('button', { name: /A boat/ }), 'accessibilityAction');
  await waitFor(() => expect(app.device.files.paths()).toHaveLength(2));
  await tap('Clear all');

  await screen.findByText('No items yet');
  expect(app.device.files.paths()).toEqual([]);
});
