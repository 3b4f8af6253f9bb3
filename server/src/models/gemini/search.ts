import type { SearchModel } from '../search-model.ts';
import type { GeminiSettings } from '../model-settings.ts';

export const geminiSearch: (settings: GeminiSettings) => SearchModel = () => 'UNBUILT';
