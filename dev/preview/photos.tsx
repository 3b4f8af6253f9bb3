import { useEffect, useImperativeHandle, useState } from 'react';
import type { CameraProps } from '../../mobile/src/device/camera.tsx';
import type { Files } from '../../mobile/src/device/files.ts';
import type { Photos } from '../../mobile/src/device/photos.ts';
import { redrawPhoto } from '../../mobile/src/device/redraw-photo.ts';
import { saveToDownloads } from './files.ts';
import { photograph, PRODUCT, WORKSHEET } from './sample-scenes.ts';

/** The gallery is the browser's file chooser, and the cameras look at drawings. */
export function previewPhotos(files: Files): Photos {
  function download(fileUri: string) {
    saveToDownloads(fileUri);
    return Promise.resolve(true);
  }

  return {
    async pick(source, path) {
      const uri = await (source === 'camera' ? photograph(PRODUCT) : chooseFile());
      if (uri !== undefined) await files.moveIn(uri, path);
      return uri !== undefined;
    },
    redraw: (redrawing) => redrawPhoto(files, redrawing),
    saveToGallery: download,
    saveToFolder: download,
    Camera,
  };
}

function chooseFile(): Promise<string | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
    });
    input.oncancel = input.onchange = () =>
      resolve(input.files?.[0] && URL.createObjectURL(input.files[0]));
    input.click();
  });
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
