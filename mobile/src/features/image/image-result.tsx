import type { AspectRatio } from '@multitool/contract';
import type { Size } from '../../device/redraw-photo.ts';
import { useColumnFit } from '../../results/pictures/fit.ts';
import type { MadeFile } from '../../results/pictures/made-file.ts';
import { MediaActions } from '../../results/pictures/media-actions.tsx';
import { NextToolButton } from '../../results/pictures/next-tool-button.tsx';
import { SavedMediaScreen } from '../../results/pictures/saved-media-screen.tsx';
import { ViewablePicture } from '../../results/pictures/viewable-picture.tsx';

export const SHAPES: Record<AspectRatio, Size> = {
  '1:1': { width: 1, height: 1 },
  '3:4': { width: 3, height: 4 },
  '16:9': { width: 16, height: 9 },
};

export function ImageResult({ made }: { made: MadeFile<'image'> }) {
  const size = useColumnFit(SHAPES[made.input.aspectRatio]);
  return (
    <>
      <ViewablePicture path={made.path} {...size} />
      <MediaActions made={made}>
        <NextToolButton tool="edit" path={made.path} />
        <NextToolButton tool="animate" path={made.path} />
      </MediaActions>
    </>
  );
}

export function SavedImageScreen() {
  return <SavedMediaScreen Result={ImageResult} />;
}
