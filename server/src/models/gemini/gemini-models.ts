import type { ModelService } from '../model-service.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { geminiImage } from './image.ts';
import { geminiLive } from './live.ts';
import { geminiMusic } from './music.ts';
import { geminiSearch } from './search.ts';
import { geminiSpeech } from './speech.ts';
import { geminiText } from './text.ts';
import { geminiTranscription } from './transcription.ts';
import { geminiVideo } from './video.ts';

export function geminiModels(settings: GeminiSettings): ModelService {
  return {
    providers: ['Google Gemini'],
    text: geminiText(settings),
    search: geminiSearch(settings),
    image: geminiImage(settings),
    video: geminiVideo(settings),
    music: geminiMusic(settings),
    speech: geminiSpeech(settings),
    transcription: geminiTranscription(settings),
    live: geminiLive(settings),
  };
}
