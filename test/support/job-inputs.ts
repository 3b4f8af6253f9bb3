import { JobRequest } from '@multitool/contract';

export const TOOL_NAMES = JobRequest.options.map(({ shape }) => shape.tool.value);

/** A valid input for each tool, given the words to use and the ids of two uploads. */
export function jobInputs({ text, photoId, recordingId }) {
  const outline = ['Tides', 'Causes', 'Effects'].map((title) => ({ title, bullets: ['The moon'] }));
  return {
    chat: { messages: [{ role: 'user', text }] },
    study: { messages: [{ role: 'user', text }] },
    solve: { messages: [{ role: 'user', text, uploadId: photoId }] },
    image: { prompt: text, aspectRatio: '1:1' },
    edit: { prompt: text, uploadId: photoId },
    animate: { prompt: text, uploadId: photoId },
    music: { prompt: text, seconds: 15 },
    research: { topic: text, depth: 'standard' },
    slides: { step: 'deck', notes: text, tone: 'friendly', outline },
    document: { type: 'essay', words: 500, notes: text },
    tts: { text, voice: 'warm' },
    transcribe: { uploadId: recordingId, fromMinute: 0, minutes: 1 },
  };
}
