import { useEffect, useImperativeHandle, useState } from 'react';
import type { CameraProps } from '../../mobile/src/device/camera.tsx';
import type { Files } from '../../mobile/src/device/files.ts';
import type { Photos } from '../../mobile/src/device/photos.ts';
import { redrawPhoto } from '../../mobile/src/device/redraw-photo.ts';
import { chooseFile, saveToDownloads } from './files.ts';
import { photograph, PRODUCT, WORKSHEET } from './sample-scenes.ts';

/** The gallery is the browser's file chooser, and the cameras look at drawings. */
export function previewPhotos(files: Files): Photos {
  function download(fileUri: string) {
    saveToDownloads(fileUri);
    return Promise.resolve(true);
  }

  return {
    async pick(source, path) {
      const uri = await (source === 'camera' ? photograph(PRODUCT) : choosePhoto());
      if (uri !== undefined) await files.moveIn(uri, path);
      return uri !== undefined;
    },
    redraw: (redrawing) => redrawPhoto(files, redrawing),
    saveToGallery: download,
    saveToFolder: download,
    Camera,
  };
}

async function choosePhoto(): Promise<string | undefined> {
  const file = await chooseFile('image/*');
  return file && URL.createObjectURL(file);
}

const COVERING = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
} as const;

function Camera({ ref, torch, onReady }: CameraProps) {
  const [uri, setUri] = useState<string>();
  useEffect(() => void photograph(WORKSHEET).then(setUri), []);
  useImperativeHandle(ref, () => ({ capture: () => Promise.resolve(uri) }));
  const filter = torch ? 'none' : 'brightness(0.9)';
  return <img src={uri} onLoad={onReady} style={{ ...COVERING, filter }} />;
}
