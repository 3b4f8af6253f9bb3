import type { GenerateContentConfig } from '@google/genai';
import type { GeminiSettings } from '../model-settings.ts';
import { brokenOff } from '../provider-errors.ts';
import type { SearchModel, SearchRequest } from '../search-model.ts';
import { textOf, tokensOf } from './content.ts';
import { groundingOf } from './grounding.ts';
import { finishReasonOf } from './safety.ts';
import { baseConfig, callGemini } from './sdk.ts';

export function geminiSearch(settings: GeminiSettings): SearchModel {
  const model = settings.GEMINI_WRITING_MODEL;
  return {
    async answer(request, { signal, reportUsage }) {
      const config = { ...baseConfig(signal), ...(await configFor(request)) };
      const reply = await callGemini(settings, signal, (client) =>
        client.models.generateContent({ model, contents: request.prompt, config }),
      );
      const grounding = groundingOf(reply.candidates?.[0] ?? {});
      reportUsage({ model, ...tokensOf(reply), searches: grounding.searches });

      const finish = finishReasonOf(reply);
      if (!finish) throw brokenOff();
      return { finish, text: textOf(reply), ...grounding };
    },
  };
}

async function configFor(request: SearchRequest): Promise<GenerateContentConfig> {
  const { ThinkingLevel } = await import('@google/genai');
  const { instructions, maxSearches, maxOutputTokens } = request;
  const limits = { maxOutputTokens, thinkingConfig: { thinkingLevel: ThinkingLevel.LOW } };
  if (maxSearches === 0) return { ...limits, systemInstruction: instructions };
  return {
    ...limits,
    // Each query is billed, and the tool has no setting that limits them.
    systemInstruction: `${instructions}\n\nYour limit of search queries is ${maxSearches}.`,
    tools: [{ googleSearch: {} }],
  };
}
