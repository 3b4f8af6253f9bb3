import { setTimeout as sleep } from 'node:timers/promises';
import type { File as UploadedFile } from '@google/genai';
import { AppError } from '../../errors.ts';
import type { MediaPart } from '../model-call.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { callGemini } from './sdk.ts';

const POLL_MS = 500;
const DELETE_TIMEOUT_MS = 10_000;

/** Keeps a file at the provider for as long as `use` runs, however that ends. */
export async function withUploadedFile<Result>(
  settings: GeminiSettings,
  { bytes, mimeType }: MediaPart,
  signal: AbortSignal,
  use: (uri: string) => Promise<Result>,
): Promise<Result> {
  signal.throwIfAborted();
  // The SDK cannot abort an upload, so a canceled job still learns the name to delete.
  const file = await callGemini(settings, signal, ({ files }) =>
    files.upload({ file: new Blob([new Uint8Array(bytes)]), config: { mimeType } }),
  );
  try {
    return await use(await uriOnceActive(settings, file, signal));
  } finally {
    await remove(settings, file);
  }
}

async function uriOnceActive(
  settings: GeminiSettings,
  uploaded: UploadedFile,
  signal: AbortSignal,
) {
  const request = { name: uploaded.name ?? '', config: { abortSignal: signal } };
  let file = uploaded;
  while (String(file.state) === 'PROCESSING') {
    await sleep(POLL_MS, undefined, { signal });
    file = await callGemini(settings, signal, ({ files }) => files.get(request));
  }
  if (String(file.state) === 'ACTIVE' && file.uri) return file.uri;
  throw new AppError('failed', 'The model provider could not read the file');
}

/** A paid result is not thrown away over a failed deletion: the provider drops files after 48 hours. */
async function remove(settings: GeminiSettings, { name = '' }: UploadedFile): Promise<void> {
  const abortSignal = AbortSignal.timeout(DELETE_TIMEOUT_MS);
  await Promise.allSettled([
    callGemini(settings, abortSignal, ({ files }) =>
      files.delete({ name, config: { abortSignal } }),
    ),
  ]);
}
