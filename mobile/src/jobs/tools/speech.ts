import type { ReadAloudInput, TranscribeInput } from '@multitool/contract';
import type { Sql } from '../../storage/database.ts';
import { getItem, saveItem, setSearchText } from '../../storage/items.ts';
import { getJob } from '../job-rows.ts';
import type { LocalJob } from '../local-job.ts';
import type { ToolHandler } from '../tool-handler.ts';
import { wordsOf } from './transcript.ts';

export interface Inputs {
  tts: ReadAloudInput;
  /** `minutes` is always sent, so that the charge cannot exceed the price that was shown. */
  transcribe: { path: string } & Required<Omit<TranscribeInput, 'uploadId'>>;
}

export const ttsHandler: ToolHandler<'tts', Inputs['tts']> = {
  follow: 'stream',
  serverInput: ({ input }) => input,
  mediaOf: ({ parts }) => parts,
  // A reading belongs to the item whose text it reads, and is no entry of its own.
  save: () => Promise.resolve(),
};

/** The latest job that read this very text aloud. */
export async function readingOf(
  sql: Sql,
  itemId: string,
  text: string,
): Promise<LocalJob<'tts'> | null> {
  const [job] = await sql<{ id: string }>`
    SELECT id FROM jobs WHERE itemId = ${itemId} AND tool = 'tts' AND input ->> 'text' = ${text}
    ORDER BY rowid DESC LIMIT 1`;
  return job ? getJob(sql, job.id) : null;
}

export const transcribeHandler: ToolHandler<'transcribe', Inputs['transcribe']> = {
  follow: 'stream',

  serverInput: async ({ input: { path, ...span } }, { upload }) => ({
    uploadId: await upload(path),
    ...span,
  }),

  async save(sql, { id, itemId, input }, { segments }) {
    const recording = await getItem(sql, itemId);
    // Dictation has no item.
    if (!recording) return;
    const words = wordsOf(segments);
    const preview = input.fromMinute === 0 ? words : recording.preview;
    await saveItem(sql, { ...recording, jobId: id, preview });
    await setSearchText(sql, itemId, id, words);
  },
};
