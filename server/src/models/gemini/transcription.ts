import type { TranscriptionModel } from '../speech-models.ts';
import type { GeminiSettings } from '../model-settings.ts';

export const geminiTranscription: (settings: GeminiSettings) => TranscriptionModel = () =>
  'UNBUILT';
