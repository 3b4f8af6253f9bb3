import type { Upload } from '@multitool/contract';
import { addHours } from 'date-fns/addHours';
import { AppError } from '../errors.ts';
import { filesOf, keepFile, storeFile, type MediaContext } from './files.ts';
import { isPicture } from './formats.ts';
import type { IncomingFile } from './incoming.ts';
import { KEEP_HOURS } from './retention.ts';

const KIND_NAMES = { image: 'a picture', audio: 'a recording' };

export async function saveUpload(
  context: MediaContext,
  userId: string,
  incoming: IncomingFile,
): Promise<Upload> {
  const found = await context.media.inTurn(() => inspect(incoming));
  const file = { ...found, userId, size: incoming.size };
  const id = await storeFile(context, { ...file, purpose: 'upload' }, incoming);
  await keepFile(context.db, id, addHours(context.now(), KEEP_HOURS.upload));
  return uploadOf({ id, ...found });
}

/** The decoders are loaded on first use: they are large, and text does not need them. */
async function inspect(file: IncomingFile) {
  if (isPicture(file.type)) {
    const { checkPhoto } = await import('./photos.ts');
    return { ...(await checkPhoto(file)), durationSeconds: null };
  }
  const { measureRecording } = await import('./recordings.ts');
  return measureRecording(file);
}

/** Checks the uploads that a job names, before it is charged. Returns them in the order asked. */
export async function requireUploads(
  { db, now }: Pick<MediaContext, 'db' | 'now'>,
  userId: string,
  ids: string[],
  kind: Upload['kind'],
): Promise<Upload[]> {
  if (ids.length === 0) return [];
  // No job lasts an hour, so an upload that has that long left cannot go from under one.
  const files = await filesOf(db, userId, addHours(now(), 1))
    .where('purpose', '=', 'upload')
    .where('id', 'in', ids)
    .execute();

  return ids.map((id) => {
    const file = files.find((candidate) => candidate.id === id.toLowerCase());
    if (!file) throw noSuchUpload();
    const upload = uploadOf(file);
    if (upload.kind === kind) return upload;
    const message = `This tool takes ${KIND_NAMES[kind]}, not ${KIND_NAMES[upload.kind]}`;
    throw new AppError('unsupported_media', message);
  });
}

export function noSuchUpload(): AppError {
  return new AppError('not_found', 'No such upload. It may have expired, so send the file again.');
}

function uploadOf({ id, durationSeconds }: { id: string; durationSeconds: number | null }): Upload {
  return durationSeconds === null ? { id, kind: 'image' } : { id, kind: 'audio', durationSeconds };
}
