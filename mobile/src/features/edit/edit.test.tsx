import { LIMITS } from '@multitool/contract';
import { screen } from '@testing-library/react-native';
import { goBack, goTo, inTool, tap, type } from '../../../test/app.tsx';
import {
  adjust,
  balanceOf,
  deliver,
  photosSent,
  pictureShown,
  startEdit,
  startImage,
} from '../../../test/picturing.ts';

async function withBlueMug() {
  const app = await inTool('/edit');
  await startEdit('Make it blue');
  await deliver(app, 'a blue mug');
  return app;
}

async function choosing(file) {
  const app = await inTool('/edit');
  app.device.photos.next = file;
  await tap('Choose a photo');
  return app;
}

async function editAgain(prompt) {
  await type(/^Describe the (next )?change$/, prompt);
  await tap(/^Edit (photo|this version) · 5 credits$/);
}

describe('choosing a photo', () => {
  test('a 4032×3024 photo is sent at 2048×1536, without its location', async () => {
    const app = await withBlueMug();

    expect(photosSent(app)).toEqual([{ shows: 'a mug', width: 2048, height: 1536 }]);
  });

  test.each([
    ['over 20 MB', Buffer.alloc(LIMITS.imageBytes + 1), 'This photo is over 20 MB'],
    ['that is damaged', 'no picture', "This photo couldn't be opened"],
  ])('one %s is refused with its cause', async (_, file, cause) => {
    await choosing(file);

    expect(await screen.findByText(cause)).toBeOnTheScreen();
  });

  test('one that is refused leaves no file', async () => {
    const { device } = await choosing('no picture');

    await screen.findByRole('alert');

    expect(device.files.paths()).toEqual([]);
  });

  test('with the camera denied, Take a photo explains why not', async () => {
    const { device } = await inTool('/edit');
    device.permissions.granted.camera = false;

    await tap('Take a photo');

    expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  });
});

describe('credits', () => {
  async function afterTwoLostResponses() {
    const app = await inTool('/edit', { credits: 20 });
    app.backend.responsesToLose = 2;
    await startEdit();
    await deliver(app, 'a blue mug');
  }

  test('an edit whose response is lost twice is paid for once', async () => {
    await afterTwoLostResponses();

    expect(await balanceOf(15)).toBeOnTheScreen();
  });

  test('an edit whose response is lost twice gives one picture', async () => {
    await afterTwoLostResponses();

    expect(await screen.findAllByRole('radio', { name: /^Version/ })).toHaveLength(1);
  });

  test('with a balance of 6, an edit beside a running image says "Not enough credits"', async () => {
    const app = await inTool('/image', { credits: 6 });
    await startImage();
    await goBack();
    await goTo('/edit');

    await startEdit();

    await screen.findAllByText('Not enough credits');
    expect(app.backend.jobs).toMatchObject([{ tool: 'image' }]);
  });
});

describe('versions', () => {
  test('the next edit starts from the latest result', async () => {
    const app = await withBlueMug();

    await editAgain('Add steam');
    await app.nextJob();

    expect(photosSent(app).at(-1).shows).toBe('a blue mug');
  });

  test('the original is still there after two edits, in one History item', async () => {
    const app = await withBlueMug();
    await editAgain('Add steam');
    await deliver(app, 'a steaming blue mug');
    await goBack();
    await goTo('/history');

    await tap(/Photo Edit ·/);
    await tap('Original', 'radio');

    expect(await pictureShown(app)).toBe('a mug');
  });

  test('an earlier version can be edited in another way', async () => {
    const app = await withBlueMug();
    await tap('Original', 'radio');

    await editAgain('Make it red');

    expect((await app.nextJob()).input.uploadId).toBe(app.backend.uploads[0].id);
  });

  test('a failed edit gives its words back', async () => {
    const app = await inTool('/edit');
    await startEdit('Make it blue');

    (await app.nextJob()).fail('refused');

    await screen.findByText('5 credits refunded');
    expect(screen.getByLabelText('Describe the change')).toHaveDisplayValue('Make it blue');
  });

  test('a screen reader can move the before and after slider', async () => {
    await withBlueMug();

    await adjust('Compare before and after', 'increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ now: 75 });
  });
});
