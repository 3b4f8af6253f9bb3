import type { GenerateContentResponse } from '@google/genai';
import type { GeminiSettings } from '../model-settings.ts';
import { streamedTextModel, type TextChunk } from '../streamed-text.ts';
import type { TextModel, TextRequest, Turn } from '../text-model.ts';
import { inlinePart, textOf, tokensOf } from './content.ts';
import { finishReasonOf, SAFETY_SETTINGS } from './safety.ts';

export function geminiText(settings: GeminiSettings): TextModel {
  const models = { quick: settings.GEMINI_CHAT_MODEL, capable: settings.GEMINI_WRITING_MODEL };
  return streamedTextModel({
    encode: (request) => {
      const model = models[request.tier];
      return {
        model,
        url: new URL(
          `${settings.GEMINI_BASE_URL}/v1beta/models/${model}:streamGenerateContent?alt=sse`,
        ),
        headers: { 'x-goog-api-key': settings.GEMINI_API_KEY },
        body: requestBody(request),
      };
    },
    decode,
  });
}

function requestBody({ instructions, turns, maxOutputTokens, json }: TextRequest) {
  return {
    systemInstruction: { parts: [{ text: instructions }] },
    contents: turns.map(content),
    safetySettings: SAFETY_SETTINGS,
    generationConfig: {
      maxOutputTokens,
      // Thinking counts against the output cap, and left alone can use all of it.
      thinkingConfig: { thinkingLevel: 'LOW' },
      ...(json && { responseMimeType: 'application/json', responseJsonSchema: json.schema }),
    },
  };
}

function content({ role, text, image }: Turn) {
  return {
    role: role === 'user' ? 'user' : 'model',
    parts: [...(image ? [inlinePart(image)] : []), ...(text ? [{ text }] : [])],
  };
}

function decode(data: string): TextChunk {
  const reply = JSON.parse(data) as GenerateContentResponse & { error?: { code?: number } };
  if (reply.error) return { errorStatus: Number(reply.error.code) };
  return {
    text: textOf(reply),
    finish: finishReasonOf(reply),
    tokens: reply.usageMetadata && tokensOf(reply),
  };
}
