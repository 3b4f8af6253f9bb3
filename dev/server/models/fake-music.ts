import { wavOf } from '../../../server/src/media/wav.ts';
import type { MusicModel } from '../../../server/src/models/media-models.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';
import { sampleTune, TUNE_SAMPLE_RATE } from './sample-tune.ts';

const COMPOSING_MS = 5000;

export function fakeMusic(pace: Pace): MusicModel {
  return {
    async compose(prompt, { signal }) {
      const finish = await obeyMarks(prompt, signal);
      if (finish === 'blocked') return { finish };

      await pace(COMPOSING_MS, signal);
      const bytes = await wavOf(sampleTune(), TUNE_SAMPLE_RATE);
      return { finish, media: { mimeType: 'audio/wav', bytes } };
    },
  };
}
