import { Directory, File } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import type { ComponentType } from 'react';
import { PhoneCamera, type CameraProps } from './camera.tsx';
import { phoneFiles } from './files.ts';
import { pickPhoto, type PhotoSource } from './pick-photo.ts';
import { redrawPhoto, type Redrawing, type Size } from './redraw-photo.ts';

export interface Photos {
  /** Puts the user's choice at the path, exactly as it came. False if they chose nothing. */
  pick: (source: PhotoSource, path: string) => Promise<boolean>;
  /** Writes an upright copy that holds nothing but the pixels. */
  redraw: (redrawing: Redrawing) => Promise<Size>;
  /** False if the user does not allow it. */
  saveToGallery: (fileUri: string) => Promise<boolean>;
  /** Copies a file to a folder that the user picks. False if they pick none. */
  saveToFolder: (fileUri: string) => Promise<boolean>;
  Camera: ComponentType<CameraProps>;
}

const FOLDER_PICKER_CLOSED: unknown[] = ['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'];

export const phonePhotos: Photos = {
  pick: (source, path) => pickPhoto(phoneFiles, source, path),
  redraw: (redrawing) => redrawPhoto(phoneFiles, redrawing),

  async saveToGallery(fileUri) {
    const addOnly = true;
    const { granted } = await requestPermissionsAsync(addOnly, []);
    if (granted) await Asset.create(fileUri);
    return granted;
  },

  async saveToFolder(fileUri) {
    try {
      await new File(fileUri).copy(await Directory.pickDirectoryAsync(), { overwrite: true });
      return true;
    } catch (error) {
      if (FOLDER_PICKER_CLOSED.includes((error as { code?: unknown }).code)) return false;
      throw error;
    }
  },

  Camera: PhoneCamera,
};
