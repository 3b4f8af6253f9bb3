import { File } from 'expo-file-system';
import { phoneFiles as files } from './files.ts';

const transfer = { url: 'https://backend.test/media/job/out.mp4', headers: {} };

afterEach(() => {
  jest.restoreAllMocks();
  files.remove('items');
});

test('writing creates the folders on the way', async () => {
  await files.write('items/kite/note.txt', 'Wind');

  expect(files.list('items/kite')).toEqual(['note.txt']);
});

test('a name with signs that a URI reads stays that name', async () => {
  await files.write('items/kite/100% #1 売上?.txt', 'Wind');

  expect(files.list('items/kite')).toEqual(['100% #1 売上?.txt']);
});

test('a copy outlives the folder that it came from', async () => {
  await files.write('items/kite/photo.jpg', 'Pixels');
  await files.copyIn(files.uri('items/kite/photo.jpg'), 'items/edit/photo.jpg');

  files.remove('items/kite');

  expect(files.list('items')).toEqual(['edit']);
});

test('a download leaves only the finished file', async () => {
  await files.download(transfer, 'items/kite/out.mp4');

  expect(files.list('items/kite')).toEqual(['out.mp4']);
});

test('a download that breaks off is not taken for the file', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, destination) => {
    await destination.write('Half');
    throw new Error('The connection was lost');
  });

  await expect(files.download(transfer, 'items/kite/out.mp4')).rejects.toThrow();

  expect(files.exists('items/kite/out.mp4')).toBe(false);
});
