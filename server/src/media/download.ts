import type { FastifyReply } from 'fastify';
import { parse as parseRange } from 'range-parser';
import type { MediaStore } from './media-store.ts';

/** range-parser's code for a well-formed range that lies outside the file. */
const OUT_OF_BOUNDS = 2;

/** Sends the one range that was asked for. Any other kind of request gets the whole file. */
export async function sendFile(
  reply: FastifyReply,
  store: MediaStore,
  { id, size, mimeType }: { id: string; size: number; mimeType: string },
): Promise<FastifyReply> {
  const asked = parseRange(size, reply.request.headers.range ?? '');
  if (asked.type === 'bytes' && asked.code === OUT_OF_BOUNDS && asked.ranges.length === 0) {
    const error = { code: 'invalid_input', message: 'The range lies outside the file' };
    return reply.status(416).header('content-range', `bytes */${size}`).send({ error });
  }

  const range = asked.type === 'bytes' && asked.ranges.length === 1 ? asked.ranges[0] : undefined;
  const content = await store.read(id, range);
  if (range) reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .headers({
      'content-type': mimeType,
      'content-length': range ? range.end - range.start + 1 : size,
      'accept-ranges': 'bytes',
      // A file never changes, and iOS resumes only a download that has a validator.
      etag: `"${id}"`,
      'x-content-type-options': 'nosniff',
    })
    .send(content);
}
