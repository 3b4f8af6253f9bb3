import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { launchImageLibrary } from 'react-native-image-picker';
import { fakeFiles } from '../../test/fake-files.ts';
import { phonePhotos } from './photos.ts';
import { pickPhoto } from './pick-photo.ts';
import { redrawPhoto } from './redraw-photo.ts';

jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ copy: jest.fn() })),
  Directory: { pickDirectoryAsync: jest.fn() },
  Paths: { cache: { list: jest.fn(() => []) } },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const TEMPORARY = 'file:///cache/temporary.jpg';

function filesWithTemporary() {
  const files = fakeFiles();
  files.outside.set(TEMPORARY, 'pixels');
  return files;
}

describe('picking', () => {
  async function pick(response) {
    const files = filesWithTemporary();
    launchImageLibrary.mockResolvedValue(response);
    return { files, picked: await pickPhoto(files, 'gallery', 'scratch/photo') };
  }

  test("the system's picker is asked for the file as it is, which needs no gallery access", async () => {
    await pick({ didCancel: true });

    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: 'photo',
      assetRepresentationMode: 'current',
    });
  });

  test("none of the picker's copies is left in the cache", async () => {
    const [copy, other] = ['rn_image_picker_lib_temp_2.jpg', 'font.ttf'].map((name) => ({
      name,
      delete: jest.fn(),
    }));
    Paths.cache.list.mockReturnValueOnce([copy, other]);

    const { files } = await pick({ assets: [{ uri: TEMPORARY }] });

    expect(files.outside.size).toBe(0);
    expect(copy.delete).toHaveBeenCalled();
    expect(other.delete).not.toHaveBeenCalled();
  });

  test('a fault in the picker is not taken for backing out', async () => {
    await expect(pick({ errorCode: 'others' })).rejects.toThrow('others');
  });
});

describe('redrawing', () => {
  const BOUNDS = { maxWidth: 2048, maxHeight: 2048 };

  async function redraw(changes) {
    const picture = { saveAsync: jest.fn(async () => ({ uri: TEMPORARY })), release: jest.fn() };
    const context = {
      crop: jest.fn(() => context),
      renderAsync: async () => picture,
      release: jest.fn(),
    };
    ImageManipulator.manipulate.mockReturnValue(context);
    await redrawPhoto(filesWithTemporary(), {
      from: 'in',
      to: 'out.jpg',
      longestSide: 2048,
      ...changes,
    });
    return { picture, context, loads: ImageManipulator.manipulate.mock.calls };
  }

  test('a photo is decoded within 2,048 px', async () => {
    const { loads } = await redraw();

    expect(loads).toEqual([['file:///documents/in', BOUNDS]]);
  });

  test('a photo is encoded afresh as a JPEG', async () => {
    const { picture } = await redraw();

    expect(picture.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.9 });
  });

  test('a crop is cut from the upright photo at full size, and only then bounded', async () => {
    const topThird = { originX: 0, originY: 0, width: 3024, height: 1344 };

    const { loads, context, picture } = await redraw({ crop: topThird });

    expect(context.crop).toHaveBeenCalledWith(topThird);
    expect(loads).toEqual([['file:///documents/in'], [picture, BOUNDS]]);
  });
});

describe('saving', () => {
  test('the gallery is asked only for leave to add', async () => {
    requestPermissionsAsync.mockResolvedValue({ granted: true });

    await phonePhotos.saveToGallery('file:///kite.jpg');

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
    expect(Asset.create).toHaveBeenCalledWith('file:///kite.jpg');
  });

  test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])(
    'closing the folder picker (%s) is no failure',
    async (code) => {
      Directory.pickDirectoryAsync.mockRejectedValue({ code });

      expect(await phonePhotos.saveToFolder('file:///waltz.mp3')).toBe(false);
    },
  );
});
