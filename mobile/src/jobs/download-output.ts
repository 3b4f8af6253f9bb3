import { MEGABYTE, type MediaPath } from '@multitool/contract';
import type { Files } from '../device/files.ts';
import type { TrackerServices } from './attempt.ts';
import { GivingUp, outputFile, type LocalJob } from './local-job.ts';

// Phones refuse writes a little before the last byte is used.
const RESERVED_BYTES = 50 * MEGABYTE;

class NoSpace extends Error {
  override readonly name = 'NoSpace';
}

/** Whether a full disk is to blame for an error, which the database can also have thrown. */
export function isForLackOfSpace(error: unknown, files: Files): boolean {
  return error instanceof NoSpace || files.freeBytes() < MEGABYTE;
}

/** Brings one of a job's files to the phone, unless it is there, and returns its path. */
export async function downloadOutput(
  job: LocalJob,
  media: MediaPath,
  { api, storage }: TrackerServices,
): Promise<string> {
  const path = outputFile(job, media);
  if (storage.files.exists(path)) return path;
  try {
    await api.download(media, path);
    return path;
  } catch (error) {
    // The native download fails in the same way whatever the cause.
    const size = await api.mediaSize(media);
    if (size === null) throw new GivingUp({ code: 'expired' });
    throw storage.files.freeBytes() < size + RESERVED_BYTES ? new NoSpace() : error;
  }
}
