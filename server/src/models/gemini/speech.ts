import type { SpeechModel } from '../speech-models.ts';
import type { GeminiSettings } from '../model-settings.ts';

export const geminiSpeech: (settings: GeminiSettings) => SpeechModel = () => 'UNBUILT';
