import type { GenerateContentConfig, GoogleGenAI } from '@google/genai';
import type { GeminiSettings } from '../model-settings.ts';
import { providerError, retryOnceIfBusy } from '../provider-errors.ts';
import { SAFETY_SETTINGS } from './safety.ts';

/** The SDK is loaded on first use: it is large, and streamed text does not need it. */
export async function geminiClient(settings: GeminiSettings): Promise<GoogleGenAI> {
  const { GoogleGenAI } = await import('@google/genai');
  return new GoogleGenAI({
    apiKey: settings.GEMINI_API_KEY,
    // The default version lacks live calls, transcription and music.
    apiVersion: 'v1beta',
    httpOptions: { baseUrl: settings.GEMINI_BASE_URL },
  });
}

/** Makes one SDK call, with our errors and our single retry. */
export async function callGemini<Reply>(
  settings: GeminiSettings,
  signal: AbortSignal,
  send: (client: GoogleGenAI) => Promise<Reply>,
): Promise<Reply> {
  const client = await geminiClient(settings);
  return retryOnceIfBusy(signal, async () => {
    try {
      return await send(client);
    } catch (error) {
      signal.throwIfAborted();
      throw hasStatus(error) ? providerError(error.status) : error;
    }
  });
}

/** What every `generateContent` call starts from. */
export function baseConfig(signal: AbortSignal): GenerateContentConfig {
  return { abortSignal: signal, httpOptions: { extraBody: { safetySettings: SAFETY_SETTINGS } } };
}

export function hasStatus(error: unknown): error is { status: number } {
  return error instanceof Error && 'status' in error && typeof error.status === 'number';
}
