import type { LiveServerContent, UsageMetadata } from '@google/genai';
import { CALL, languageOf, type CallTurn } from '@multitool/contract';
import type { LiveEvent, LiveRequest } from '../live-model.ts';
import type { Usage } from '../model-call.ts';
import { SAFETY_SETTINGS } from './safety.ts';

// Some twenty reasons for ending a turn mean a refusal, and each holds one of these words.
const REFUSAL = /PROHIBITED|SAFETY|BLOCKLIST|REJECTED/;

/** With a handle, the new connection takes up the session where that handle left it. */
export function setupOf(model: string, request: LiveRequest, handle: string | undefined) {
  const sendsHistory = !handle && request.earlierTurns.length > 0;
  return {
    model: `models/${model}`,
    systemInstruction: { parts: [{ text: request.instructions }] },
    generationConfig: { responseModalities: ['AUDIO'] },
    safetySettings: SAFETY_SETTINGS,
    inputAudioTranscription: { languageCodes: request.languages },
    outputAudioTranscription: {},
    // Without compression a session ends after 15 minutes.
    contextWindowCompression: { triggerTokens: String(request.contextTokens), slidingWindow: {} },
    sessionResumption: { handle },
    historyConfig: sendsHistory ? { initialHistoryInClientContent: true } : undefined,
  };
}

export function historyMessage(earlierTurns: CallTurn[]) {
  const turns = earlierTurns
    .flatMap(({ heard, reply }) => [
      { role: 'user', text: heard },
      { role: 'model', text: reply },
    ])
    .filter(({ text }) => text !== '')
    .map(({ role, text }) => ({ role, parts: [{ text }] }));
  return { clientContent: { turns, turnComplete: true } };
}

export function soundMessage(pcm: Buffer) {
  const audio = { mimeType: `audio/pcm;rate=${CALL.microphoneHz}`, data: pcm.toString('base64') };
  return { realtimeInput: { audio } };
}

/** One message can hold several of these at once. */
export function* eventsOf(content: LiveServerContent): Generator<LiveEvent> {
  const { inputTranscription: heard, outputTranscription: reply } = content;
  if (heard?.text) {
    yield { type: 'heard', text: heard.text, language: languageOf(heard.languageCode ?? '') };
  }
  if (reply?.text) yield { type: 'reply', text: reply.text };
  for (const { inlineData } of content.modelTurn?.parts ?? []) {
    if (inlineData?.data) yield { type: 'sound', pcm: Buffer.from(inlineData.data, 'base64') };
  }
  if (content.interrupted) yield { type: 'interrupted' };
  if (REFUSAL.test(content.turnCompleteReason ?? '')) yield { type: 'blocked' };
  else if (content.turnComplete) yield { type: 'turn_end' };
}

export function usageOf(model: string, counts: UsageMetadata): Usage {
  const { promptTokenCount = 0, responseTokenCount = 0, thoughtsTokenCount = 0 } = counts;
  return {
    model,
    inputTokens: promptTokenCount,
    outputTokens: responseTokenCount + thoughtsTokenCount,
  };
}
