import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { VideoModel } from '../../../server/src/models/media-models.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';

const RENDERING_MS = 10_000;

/** An operation's id holds its shape and its marks, so that any process can take it up. */
export function fakeVideo(pace: Pace): VideoModel {
  return {
    start: ({ aspectRatio, prompt }) =>
      Promise.resolve(
        [aspectRatio, randomUUID(), ...prompt.matchAll(/#(?:slow|fail|busy|refuse)/g)].join(''),
      ),

    async collect(operationId, { signal }) {
      const finish = await obeyMarks(operationId, signal);
      if (finish === 'blocked') return { finish };

      await pace(RENDERING_MS, signal);
      const clip = operationId.startsWith('9:16') ? 'sample-tall.mp4' : 'sample-wide.mp4';
      const bytes = await readFile(new URL(clip, import.meta.url));
      return { finish, media: { mimeType: 'video/mp4', bytes } };
    },

    discard: () => Promise.resolve(),
  };
}
