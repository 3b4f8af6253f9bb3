import { buffer } from 'node:stream/consumers';
import type { MediaPath } from '@multitool/contract';
import { addHours } from 'date-fns/addHours';
import { fileTypeFromBuffer } from 'file-type';
import { retryPassingFaults } from '../db/passing-faults.ts';
import { AppError } from '../errors.ts';
import type { MediaPart } from '../models/model-call.ts';
import { filesOf, keepFile, storeFile, type MediaContext } from './files.ts';
import { isMedia } from './formats.ts';
import { KEEP_HOURS } from './retention.ts';
import { noSuchUpload } from './uploads.ts';

export interface Photo extends MediaPart {
  width: number;
  height: number;
}

export interface Recording extends MediaPart {
  durationSeconds: number;
}

/** The files that one job may read and write. Another user's upload is not found. */
export interface JobMedia {
  /** An upright JPEG on white, of at most 2,048 px, with no metadata. */
  readPhoto: (uploadId: string) => Promise<Photo>;
  /** The file as it was uploaded. */
  readRecording: (uploadId: string) => Promise<Recording>;
  /** Stores `<name>.<extension>`, with the extension read from the bytes. */
  saveOutput: (name: string, bytes: Buffer) => Promise<MediaPath>;
}

export function jobMedia(
  context: MediaContext,
  job: { id: string; userId: string },
  signal: AbortSignal,
): JobMedia {
  const { db, media, now } = context;
  const { id: jobId, userId } = job;

  async function readUpload(id: string) {
    const file = await filesOf(db, userId, now()).where('id', '=', id).executeTakeFirst();
    if (!file) throw noSuchUpload();
    return { ...file, bytes: await buffer(await media.store.read(file.id)) };
  }

  return {
    async readPhoto(uploadId) {
      const { preparePhoto } = await import('./photos.ts');
      return preparePhoto((await readUpload(uploadId)).bytes);
    },
    async readRecording(uploadId) {
      const { mimeType, bytes, durationSeconds } = await readUpload(uploadId);
      if (durationSeconds === null) throw noSuchUpload();
      return { mimeType, bytes, durationSeconds };
    },
    async saveOutput(baseName, bytes) {
      const type = await fileTypeFromBuffer(bytes);
      if (!type || !isMedia(type)) {
        throw new AppError('failed', "The model's file is no picture, sound or video");
      }
      const name = `${baseName}.${type.ext}`;
      const file = { userId, jobId, name, mimeType: type.mime, size: bytes.length };
      const store = () => storeFile(context, { ...file, purpose: 'output' }, bytes);
      const id = await retryPassingFaults(store);
      // A job that ended meanwhile has been refunded, so its file must never be on offer.
      signal.throwIfAborted();
      const until = addHours(now(), KEEP_HOURS.unfinishedOutput);
      await retryPassingFaults(() => keepFile(db, id, until));
      return `/media/${jobId}/${name}`;
    },
  };
}
