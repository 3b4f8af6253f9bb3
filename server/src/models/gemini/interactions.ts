import type {
  GoogleGenAIInteraction,
  GoogleGenAIRequestOptions,
  Interactions,
} from '@google/genai';
import * as z from 'zod';
import { AppError } from '../../errors.ts';
import type { FinishReason, MediaPart, ModelCall } from '../model-call.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { providerError } from '../provider-errors.ts';
import { callGemini } from './sdk.ts';

export type InteractionRequest =
  Interactions.InteractionCreateParams.CreateModelInteractionParamsNonStreaming;

// The codes come bare and with a prefix, as in `safety` and `image_safety`.
const REFUSAL = /(safety|recitation|prohibited_content|content_blocked|blocklist|spii)$|^language$/;
const RATE_LIMIT = /(rate_limit|quota)_exceeded$/;

/** The SDK keeps a response's body under `error`. */
const RefusedRequest = z.object({
  error: z.object({ error: z.object({ code: z.string().regex(REFUSAL) }) }),
});

/** Runs one interaction to its end. The provider would keep it for 55 days unless told not to. */
export async function interact(
  settings: GeminiSettings,
  request: InteractionRequest,
  call: ModelCall,
): Promise<{ finish: FinishReason; interaction: GoogleGenAIInteraction }> {
  const interaction = await createInteraction(settings, { ...request, store: false }, call.signal);
  return { finish: settle(request.model, interaction, call), interaction };
}

/** Throws `refused` if the request is turned down before any work begins. */
export function createInteraction(
  settings: GeminiSettings,
  request: InteractionRequest,
  signal: AbortSignal,
): Promise<GoogleGenAIInteraction> {
  return callGemini(settings, signal, (client) =>
    client.interactions.create(request, oneAttempt(signal)).catch((error: unknown) => {
      if (!isRefusal(error)) throw error;
      throw new AppError('refused', 'The model provider refused the request');
    }),
  );
}

export function isRefusal(error: unknown): boolean {
  return RefusedRequest.safeParse(error).success;
}

/** The SDK would try five times, and so could buy the same thing five times. */
export function oneAttempt(signal: AbortSignal): GoogleGenAIRequestOptions {
  return { signal, maxRetries: 0 };
}

/** Reports what an ended interaction used, and says why it ended. One that broke throws. */
export function settle(
  model: string,
  { status, errors = [], usage }: GoogleGenAIInteraction,
  call: ModelCall,
): FinishReason {
  call.reportUsage({
    model,
    inputTokens: usage?.total_input_tokens ?? 0,
    outputTokens: (usage?.total_output_tokens ?? 0) + (usage?.total_thought_tokens ?? 0),
  });

  if (errors.some(({ code = '' }) => REFUSAL.test(code))) return 'blocked';
  if (status === 'completed') return 'stop';
  if (status === 'incomplete') return 'length';
  if (errors.some(({ code = '' }) => RATE_LIMIT.test(code))) throw providerError(429);
  throw new AppError('failed', `The interaction ended as ${status}`);
}

/** The bytes of an `output_audio` or an `output_video`, if they came with the reply. */
export function inlineMedia(content?: {
  data?: string;
  mime_type?: string;
}): MediaPart | undefined {
  if (!content?.data) return undefined;
  return { mimeType: content.mime_type ?? '', bytes: Buffer.from(content.data, 'base64') };
}
