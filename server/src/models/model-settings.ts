import * as z from 'zod';

const HttpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/$/, ''));

export const GeminiSettings = z.object({
  GEMINI_API_KEY: z.string(),
  GEMINI_BASE_URL: HttpUrl.default('https://generativelanguage.googleapis.com'),
  GEMINI_CHAT_MODEL: z.string().default('gemini-3.5-flash-lite'),
  GEMINI_WRITING_MODEL: z.string().default('gemini-helium'),
  GEMINI_IMAGE_MODEL: z.string().default('gemini-nano-banana-3'),
  GEMINI_VIDEO_MODEL: z.string().default('gemini-omni-1.2-flash'),
  GEMINI_MUSIC_MODEL: z.string().default('lyria-3-clip-preview'),
  GEMINI_SPEECH_MODEL: z.string().default('gemini-3.8-flash-lite-tts'),
  GEMINI_TRANSCRIBE_MODEL: z.string().default('gemini-transcribe-1'),
  GEMINI_LIVE_MODEL: z.string().default('gemini-live-1'),
});
export type GeminiSettings = z.infer<typeof GeminiSettings>;

/** An OpenAI-compatible server that takes over chat, study, solve, slides and documents. */
export const CompatibleSettings = z.object({
  TEXT_BASE_URL: HttpUrl,
  TEXT_MODEL: z.string(),
  TEXT_API_KEY: z.string().optional(),
  /** Shown on the consent sheet. Without it, the server's host name is. */
  TEXT_PROVIDER_NAME: z.string().optional(),
});
export type CompatibleSettings = z.infer<typeof CompatibleSettings>;
