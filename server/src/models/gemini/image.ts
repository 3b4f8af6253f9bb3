import type { ImageModel } from '../media-models.ts';
import type { GeminiSettings } from '../model-settings.ts';

export const geminiImage: (settings: GeminiSettings) => ImageModel = () => 'UNBUILT';
