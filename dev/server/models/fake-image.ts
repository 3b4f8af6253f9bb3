import type { ImageModel } from '../../../server/src/models/media-models.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';

const DRAWING_MS = 3000;

export function fakeImage(pace: Pace): ImageModel {
  return {
    async draw(request, { signal }) {
      const finish = await obeyMarks(request.prompt, signal);
      if (finish === 'blocked') return { finish };

      await pace(DRAWING_MS, signal);
      const { samplePicture } = await import('./sample-picture.ts');
      return { finish, media: { mimeType: 'image/jpeg', bytes: await samplePicture(request) } };
    },
  };
}
