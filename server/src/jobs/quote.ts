import {
  COSTS,
  minutesToTranscribe,
  photosInContext,
  readAloudCost,
  type JobRequest,
  type ReadAloudInput,
  type TranscribeInput,
} from '@multitool/contract';
import { AppError } from '../errors.ts';
import { countRequest } from '../http/rate-limit.ts';
import { requireUploads } from '../media/uploads.ts';
import type { Services } from '../services.ts';

/** What a request costs. It throws if the request names a file that its tool could not use. */
export async function quote(
  services: Services,
  userId: string,
  { tool, input }: JobRequest,
): Promise<number> {
  switch (tool) {
    case 'chat':
    case 'study':
    case 'solve':
      await requireUploads(services, userId, photosInContext(input.messages), 'image');
      return COSTS[tool];
    case 'edit':
    case 'animate':
      await requireUploads(services, userId, [input.uploadId], 'image');
      return COSTS[tool];
    case 'image':
    case 'document':
      return COSTS[tool];
    case 'music':
      return COSTS.music[input.seconds];
    case 'research':
      return COSTS.research[input.depth];
    case 'slides':
      return input.step === 'deck' ? COSTS.slides : 0;
    case 'tts':
      return quoteReadAloud(services, userId, input);
    case 'transcribe':
      return quoteTranscription(services, userId, input);
  }
}

async function quoteReadAloud(services: Services, userId: string, { text }: ReadAloudInput) {
  // Parsing a long text is real work, so an attempt counts here even if it is then refused.
  await countRequest(services, 'jobs', userId);
  const { spokenText } = await import('@multitool/contract/markdown');
  const spoken = spokenText(text);
  if (spoken === '') throw new AppError('invalid_input', 'The text has nothing to read aloud');
  return readAloudCost(spoken);
}

async function quoteTranscription(services: Services, userId: string, input: TranscribeInput) {
  const [upload] = await requireUploads(services, userId, [input.uploadId], 'audio');
  const minutes = upload?.kind === 'audio' ? minutesToTranscribe(upload.durationSeconds, input) : 0;
  if (minutes === 0) throw new AppError('invalid_input', 'The recording ends before fromMinute');
  return minutes * COSTS.transcribePerMinute;
}
