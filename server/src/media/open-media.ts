import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { MEGABYTE } from '@multitool/contract';
import pLimit, { type LimitFunction } from 'p-limit';
import { diskStore } from './disk-store.ts';
import type { MediaSettings, S3Settings } from './media-settings.ts';
import type { MediaStore } from './media-store.ts';

export interface Media {
  store: MediaStore;
  /** Where a file lies while it arrives and is checked, before it goes to the store. */
  incomingFolder: string;
  quotaBytes: number;
  /** Decoding takes far more memory than receiving, so uploads wait their turn for it. */
  inTurn: LimitFunction;
}

export async function openMedia(settings: MediaSettings, s3?: S3Settings): Promise<Media> {
  const incomingFolder = resolve(settings.MEDIA_DIR, 'incoming');
  await mkdir(incomingFolder, { recursive: true });
  const store = s3
    ? (await import('./s3-store.ts')).s3Store(s3)
    : diskStore(resolve(settings.MEDIA_DIR, 'files'));
  return {
    store,
    incomingFolder,
    quotaBytes: settings.UPLOAD_QUOTA_MB * MEGABYTE,
    inTurn: pLimit(1),
  };
}
