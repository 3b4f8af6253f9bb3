import { LIMITS } from '@multitool/contract';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDevice } from '../../device/device.ts';
import type { PhotoSource } from '../../device/pick-photo.ts';
import type { Photo } from '../../jobs/tools/pictures.ts';
import { SCRATCH_FOLDER } from '../../storage/folders.ts';
import { usePermission } from '../permission.tsx';
import { importPhoto } from './import-photo.ts';

/** A draft's place for one photo. */
export interface PhotoSlot {
  folder: string;
  /** The photo that is there now. */
  path: string | null;
  longestSide?: number;
  onChange: (photo: Photo | null) => void;
}

export type PhotoPicker = ReturnType<typeof usePhotoPicker>;

export function usePhotoPicker({ folder, path, longestSide, onChange }: PhotoSlot) {
  const device = useDevice();
  const { files, photos } = device;
  const camera = usePermission('camera');
  const [busyWith, setBusyWith] = useState<PhotoSource | null>(null);
  const [problem, setProblem] = useState<'cameraDenied' | 'tooLarge' | 'unopenable' | null>(null);

  function replaceWith(photo: Photo | null) {
    onChange(photo);
    // A question that is being rewritten shows a photo that belongs to its conversation.
    if (path?.startsWith(`${folder}/`)) files.remove(path);
  }

  /** Fills the slot from one of the app's own files, which stays as it is. */
  async function copyFrom(file: string): Promise<Photo> {
    const photo = await importPhoto(device, file, folder, longestSide);
    replaceWith(photo);
    return photo;
  }

  async function pick(source: PhotoSource) {
    setProblem(null);
    if (source === 'camera' && !(await camera.request())) {
      setProblem('cameraDenied');
      return;
    }

    const original = `${SCRATCH_FOLDER}/${randomUUID()}`;
    setBusyWith(source);
    try {
      if (!(await photos.pick(source, original))) return;
      if (files.size(original) > LIMITS.imageBytes) {
        setProblem('tooLarge');
        return;
      }
      await copyFrom(original).catch(() => setProblem('unopenable'));
    } finally {
      setBusyWith(null);
      files.remove(original);
    }
  }

  return {
    path,
    busyWith,
    problem: problem === 'cameraDenied' && camera.status === 'granted' ? null : problem,
    pick,
    copyFrom,
    remove: () => replaceWith(null),
  };
}
