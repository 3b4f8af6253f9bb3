import * as z from 'zod';

export const UploadId = z.guid();

export const Upload = z.discriminatedUnion('kind', [
  z.object({ id: UploadId, kind: z.literal('image') }),
  z.object({ id: UploadId, kind: z.literal('audio'), durationSeconds: z.number() }),
]);
export type Upload = z.infer<typeof Upload>;

/** Where a job's file is downloaded from: `/media/<job id>/<file name>`. */
export const MediaPath = z.string().regex(/^\/media\/[\w-]+\/[\w-]+\.\w+$/);
export type MediaPath = z.infer<typeof MediaPath>;
