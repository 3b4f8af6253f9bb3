import type { Photo } from '../../jobs/tools/pictures.ts';
import { draft } from '../../storage/drafts.ts';
import { WHOLE_PHOTO, type Crop } from './crop.ts';

export const SOLVE_DRAFT = draft<{ photo: Photo | null; crop: Crop; note: string }>('solve', {
  photo: null,
  crop: WHOLE_PHOTO,
  note: '',
});
