import type { MusicModel } from '../media-models.ts';
import type { GeminiSettings } from '../model-settings.ts';

export const geminiMusic: (settings: GeminiSettings) => MusicModel = () => 'UNBUILT';
