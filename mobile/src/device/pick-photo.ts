import { Paths } from 'expo-file-system';
import { launchCamera, launchImageLibrary, type OptionsCommon } from 'react-native-image-picker';
import type { Files } from './files.ts';

export type PhotoSource = 'gallery' | 'camera';

// Without `includeExtra` this is the system's own picker, which needs no access to the gallery.
// `current` hands the file over unconverted, so its size is the one that the user knows.
const OPTIONS: OptionsCommon = { mediaType: 'photo', assetRepresentationMode: 'current' };

export async function pickPhoto(files: Files, source: PhotoSource, path: string): Promise<boolean> {
  const { assets, errorCode } = await (source === 'camera'
    ? launchCamera({ ...OPTIONS, presentationStyle: 'fullScreen' })
    : launchImageLibrary(OPTIONS));
  if (errorCode) throw new Error(`The photo picker failed with ${errorCode}`);

  const uri = assets?.[0]?.uri;
  if (uri === undefined) return false;
  await files.moveIn(uri, path).finally(removePickerCopies);
  return true;
}

/** On Android the picker makes a second copy, location and all, and never says where. */
function removePickerCopies(): void {
  for (const entry of Paths.cache.list()) {
    if (entry.name.startsWith('rn_image_picker_lib_temp_')) entry.delete();
  }
}
