import type { ImageInput, MediaPath, MusicInput } from '@multitool/contract';
import type { Size } from '../../device/redraw-photo.ts';
import type { Sql } from '../../storage/database.ts';
import { saveItem, setSearchText } from '../../storage/items.ts';
import { outputFile } from '../local-job.ts';
import type { StartedJob, ToolHandler } from '../tool-handler.ts';

export interface Photo extends Size {
  path: string;
}

export interface PhotoInput {
  photo: Photo;
  prompt: string;
}

export interface Inputs {
  image: ImageInput;
  edit: PhotoInput;
  animate: PhotoInput;
  music: MusicInput;
}

async function saveToHistory(
  sql: Sql,
  { id, itemId, tool, input }: StartedJob<{ prompt: string }>,
  thumbnailPath: string | null,
): Promise<void> {
  await saveItem(sql, { id: itemId, tool, title: input.prompt, jobId: id, thumbnailPath });
  await setSearchText(sql, itemId, id, input.prompt);
}

const makesOneFile = { follow: 'poll', mediaOf: (output: MediaPath) => [output] } as const;

const takesPhoto: Pick<ToolHandler<'edit', PhotoInput>, 'keepFiles' | 'serverInput'> = {
  keepFiles: async ({ photo, prompt }, keep) => ({
    photo: { ...photo, path: await keep(photo.path) },
    prompt,
  }),
  serverInput: async ({ input }, { upload }) => ({
    uploadId: await upload(input.photo.path),
    prompt: input.prompt,
  }),
};

export const imageHandler: ToolHandler<'image', ImageInput> = {
  ...makesOneFile,
  serverInput: ({ input }) => input,
  save: (sql, job, output) => saveToHistory(sql, job, outputFile(job, output)),
};

/** A photo and all its edits are one item, as the turns of a conversation are. */
export const editHandler: ToolHandler<'edit', PhotoInput> = {
  ...makesOneFile,
  ...takesPhoto,
  started: (sql, job) => saveToHistory(sql, job, job.input.photo.path),
  save: (sql, job, output) => saveToHistory(sql, job, outputFile(job, output)),
};

export const animateHandler: ToolHandler<'animate', PhotoInput> = {
  ...makesOneFile,
  ...takesPhoto,
  save: (sql, job) => saveToHistory(sql, job, job.input.photo.path),
};

export const musicHandler: ToolHandler<'music', MusicInput> = {
  ...makesOneFile,
  serverInput: ({ input }) => input,
  save: (sql, job) => saveToHistory(sql, job, null),
};
