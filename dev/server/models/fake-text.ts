import type { TextModel } from '../../../server/src/models/text-model.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';
import { sampleAnswer } from './sample-answers.ts';
import { sampleWriting } from './sample-writing.ts';

const THINKING_MS = 300;
const CHUNK_MS = 60;
const FEW_WORDS = /(\S+\s*){1,4}/g;

export function fakeText(pace: Pace): TextModel {
  return {
    async write(request, { signal, reportUsage }) {
      const finish = await obeyMarks(request.turns.at(-1)?.text ?? '', signal);
      if (finish === 'blocked') return { finish, text: '' };

      const text = sampleWriting(request) ?? sampleAnswer(request);
      await pace(THINKING_MS, signal);
      if (request.onText) {
        for (const [chunk] of text.matchAll(FEW_WORDS)) {
          request.onText(chunk);
          await pace(CHUNK_MS, signal);
        }
      }
      reportUsage({ model: 'sample', inputTokens: 0, outputTokens: 0 });
      return { finish, text };
    },
  };
}
