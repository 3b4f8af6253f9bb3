import type { GenerateContentResponse } from '@google/genai';
import type { ImageModel } from '../media-models.ts';
import type { MediaPart } from '../model-call.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { inlinePart, tokensOf } from './content.ts';
import { finishReasonOf } from './safety.ts';
import { baseConfig, callGemini } from './sdk.ts';

export function geminiImage(settings: GeminiSettings): ImageModel {
  const model = settings.GEMINI_IMAGE_MODEL;
  return {
    async draw({ prompt, aspectRatio, photo }, { signal, reportUsage }) {
      const parts = [...(photo ? [inlinePart(photo)] : []), { text: prompt }];
      const reply = await callGemini(settings, signal, (client) =>
        client.models.generateContent({
          model,
          contents: [{ role: 'user', parts }],
          config: {
            ...baseConfig(signal),
            responseModalities: ['IMAGE'],
            imageConfig: { aspectRatio },
          },
        }),
      );
      reportUsage({ model, ...tokensOf(reply) });
      return { finish: finishReasonOf(reply) ?? 'stop', media: pictureOf(reply) };
    },
  };
}

/** The model may sketch while it thinks, and those pictures come first. */
function pictureOf(reply: GenerateContentResponse): MediaPart | undefined {
  const parts = reply.candidates?.[0]?.content?.parts ?? [];
  const { mimeType, data } =
    parts.findLast((part) => part.inlineData && !part.thought)?.inlineData ?? {};
  if (!data || !mimeType?.startsWith('image/')) return undefined;
  return { mimeType, bytes: Buffer.from(data, 'base64') };
}
