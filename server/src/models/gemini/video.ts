import type { VideoModel } from '../media-models.ts';
import type { GeminiSettings } from '../model-settings.ts';

export const geminiVideo: (settings: GeminiSettings) => VideoModel = () => 'UNBUILT';
