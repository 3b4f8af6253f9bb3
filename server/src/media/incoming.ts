import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, readdir, rm, stat } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { LIMITS, MEGABYTE } from '@multitool/contract';
import { millisecondsInHour } from 'date-fns/constants';
import type { FileTypeResult } from 'file-type';
import { AppError } from '../errors.ts';
import { isPicture, typeOfFile } from './formats.ts';

export interface IncomingFile {
  path: string;
  size: number;
  /** Read from the bytes. */
  type: FileTypeResult | undefined;
}

/** The whole of a file that is shorter. */
export function lastBytes({ path, size }: IncomingFile, count: number): Promise<Buffer> {
  return buffer(createReadStream(path, { start: Math.max(0, size - count) }));
}

/** Streams a request's body to disk, lends it to `use`, and then deletes it. */
export async function withIncomingFile<Result>(
  folder: string,
  body: IncomingMessage,
  use: (file: IncomingFile) => Promise<Result>,
): Promise<Result> {
  const path = join(folder, randomUUID());
  try {
    const size = await receive(body, path);
    return await use({ path, size, type: await typeOfFile(path) });
  } finally {
    // Phones read the answer only once they have sent everything, so the rest is let through.
    body.resume();
    await rm(path, { force: true });
  }
}

async function receive(body: IncomingMessage, path: string): Promise<number> {
  requireWithin(LIMITS.audioBytes, Number(body.headers['content-length'] ?? 0));
  await using file = await open(path, 'ax', 0o600);
  let size = 0;
  let limit: number | undefined;

  for await (const chunk of chunksOf(body)) {
    size += chunk.length;
    if (size > LIMITS.imageBytes) {
      limit ??= isPicture(await typeOfFile(path)) ? LIMITS.imageBytes : LIMITS.audioBytes;
      requireWithin(limit, size);
    }
    await file.appendFile(chunk);
    release(chunk);
  }
  if (size === 0) throw new AppError('invalid_input', 'The file is empty');
  return size;
}

async function* chunksOf(body: IncomingMessage): AsyncGenerator<Buffer<ArrayBuffer>> {
  try {
    // Destroying the body would close the connection before a refusal could be sent on it.
    yield* body.iterator({ destroyOnReturn: false });
  } catch {
    throw new AppError('invalid_input', 'The upload broke off');
  }
}

/** Frees a chunk that shares its memory with no other. V8 would let some 64 MB of them pile up. */
function release(chunk: Buffer<ArrayBuffer>): void {
  if (chunk.length === chunk.buffer.byteLength) chunk.buffer.transfer(0);
}

function requireWithin(limit: number, size: number): void {
  if (size > limit) throw new AppError('too_large', `The file is over ${limit / MEGABYTE} MB`);
}

/** Deletes what a killed process left behind. The times are the disk's, so the clock is too. */
export async function sweepIncoming(folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    const path = join(folder, name);
    // An upload may finish, and its file go, between the listing and this.
    const found = await stat(path).catch(() => undefined);
    if (found && Date.now() - found.mtimeMs > millisecondsInHour) await rm(path, { force: true });
  }
}
