import type { LiveModel } from '../live-model.ts';
import type { GeminiSettings } from '../model-settings.ts';

export const geminiLive: (settings: GeminiSettings) => LiveModel = () => 'UNBUILT';
