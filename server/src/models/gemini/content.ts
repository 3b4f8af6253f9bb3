import type { GenerateContentResponse, Part } from '@google/genai';
import type { MediaPart, Usage } from '../model-call.ts';

export function inlinePart({ mimeType, bytes }: MediaPart): Part {
  return { inlineData: { mimeType, data: bytes.toString('base64') } };
}

/** A reply's text, without the model's thoughts. */
export function textOf(reply: GenerateContentResponse): string {
  let text = '';
  for (const part of reply.candidates?.[0]?.content?.parts ?? []) {
    if (part.text && !part.thought) text += part.text;
  }
  return text;
}

/** Thinking is billed as output. */
export function tokensOf({ usageMetadata: usage }: GenerateContentResponse): Omit<Usage, 'model'> {
  return {
    inputTokens: usage?.promptTokenCount ?? 0,
    outputTokens: (usage?.candidatesTokenCount ?? 0) + (usage?.thoughtsTokenCount ?? 0),
  };
}
