import type { Photo } from '../../jobs/tools/pictures.ts';
import { useColumnFit } from './fit.ts';
import { PhotoSources } from './photo-sources.tsx';
import type { PhotoPicker } from './use-photo-picker.ts';
import { ViewablePicture } from './viewable-picture.tsx';

const SHARE_OF_HEIGHT = 0.32;

/** The photo that a tool will work on, or the ways to get one. */
export function PhotoField({ photo, picker }: { photo: Photo | null; picker: PhotoPicker }) {
  return photo ? (
    <ChosenPhoto photo={photo} onRemove={picker.remove} />
  ) : (
    <PhotoSources picker={picker} />
  );
}

function ChosenPhoto({ photo, onRemove }: { photo: Photo; onRemove: () => void }) {
  const size = useColumnFit(photo, SHARE_OF_HEIGHT);
  return <ViewablePicture path={photo.path} {...size} onRemove={onRemove} />;
}
