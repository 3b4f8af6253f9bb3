import type { Files } from '../../mobile/src/device/files.ts';
import type { Photos } from '../../mobile/src/device/photos.ts';

export const previewPhotos: (files: Files) => Photos = () => 'UNBUILT';
