import { setTimeout as sleep } from 'node:timers/promises';
import type { GoogleGenAIInteraction } from '@google/genai';
import type { VideoModel, VideoRequest } from '../media-models.ts';
import type { MediaPart } from '../model-call.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { providerError } from '../provider-errors.ts';
import {
  createInteraction,
  inlineMedia,
  isRefusal,
  oneAttempt,
  settle,
  type InteractionRequest,
} from './interactions.ts';
import { geminiClient, hasStatus } from './sdk.ts';

const POLL_EVERY_MS = 3000;
const REQUEST_TIMEOUT_MS = 60_000;
const PASSING_CLIENT_FAULTS = [408, 429];
// Gemini answers 403 for a file that no longer exists.
const GONE = [403, 404];

export function geminiVideo(settings: GeminiSettings, pollEveryMs = POLL_EVERY_MS): VideoModel {
  const model = settings.GEMINI_VIDEO_MODEL;
  return {
    async start(request, signal) {
      return (await createInteraction(settings, requestBody(model, request), signal)).id;
    },

    async collect(id, call) {
      for (;;) {
        await sleep(pollEveryMs, undefined, { signal: call.signal });
        const ended = await poll(settings, id, call.signal).catch(judgeFault);
        if (ended === 'refused') return { finish: 'blocked' };
        if (ended) return { finish: settle(model, ended.interaction, call), media: ended.media };
      }
    },

    discard: (id) => discard(settings, id).catch(unlessGone),
  };
}

function requestBody(model: string, request: VideoRequest): InteractionRequest {
  const { prompt, photo, aspectRatio, seconds } = request;
  return {
    model,
    input: [
      { type: 'image', mime_type: photo.mimeType, data: photo.bytes.toString('base64') },
      { type: 'text', text: prompt },
    ],
    // A few seconds at 720p can be more than a reply may carry inline.
    response_format: {
      type: 'video',
      aspect_ratio: aspectRatio,
      duration: `${seconds}s`,
      delivery: 'uri',
    },
    background: true,
    // Background work and URI delivery both need it.
    store: true,
  };
}

/** Gives nothing while the video is still being made. */
async function poll(settings: GeminiSettings, id: string, jobSignal: AbortSignal) {
  const signal = AbortSignal.any([jobSignal, AbortSignal.timeout(REQUEST_TIMEOUT_MS)]);
  const { interactions } = await geminiClient(settings);
  const interaction = await interactions.get(id, null, oneAttempt(signal));
  if (isRunning(interaction)) return undefined;

  const file = fileOf(interaction);
  const media = file
    ? await download(settings, file, signal)
    : inlineMedia(interaction.output_video);
  return { interaction, media };
}

/** The video is already paid for, so only a definite no from the provider ends the wait. */
function judgeFault(error: unknown): 'refused' | undefined {
  if (isRefusal(error)) return 'refused';
  if (hasStatus(error) && error.status < 500 && !PASSING_CLIENT_FAULTS.includes(error.status)) {
    throw providerError(error.status);
  }
  return undefined;
}

/** The SDK can download only to disk. */
async function download(
  settings: GeminiSettings,
  file: string,
  signal: AbortSignal,
): Promise<MediaPart> {
  const response = await fetch(`${settings.GEMINI_BASE_URL}/v1beta/${file}:download?alt=media`, {
    headers: { 'x-goog-api-key': settings.GEMINI_API_KEY },
    signal,
  });
  const bytes = Buffer.from(await response.arrayBuffer());
  // A file is refused until the provider has processed it, so this fault may pass.
  if (!response.ok) throw new Error('The video cannot be downloaded yet');
  return { mimeType: 'video/mp4', bytes };
}

async function discard(settings: GeminiSettings, id: string): Promise<void> {
  const abortSignal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const options = oneAttempt(abortSignal);
  const { interactions, files } = await geminiClient(settings);
  const interaction = await interactions.get(id, null, options);
  const name = fileOf(interaction);

  if (isRunning(interaction)) await interactions.cancel(id, null, options).catch(unlessGone);
  if (name) await files.delete({ name, config: { abortSignal } }).catch(unlessGone);
  await interactions.delete(id, null, options);
}

function unlessGone(error: unknown): void {
  if (!hasStatus(error)) throw error;
  if (!GONE.includes(error.status)) throw providerError(error.status);
}

function isRunning({ status }: GoogleGenAIInteraction): boolean {
  return status === 'queued' || status === 'in_progress';
}

/** Only the file's name is taken from its URI, so that our key goes to no other host. */
function fileOf({ output_video }: GoogleGenAIInteraction): string | undefined {
  return /files\/[\w-]+/.exec(output_video?.uri ?? '')?.[0];
}
