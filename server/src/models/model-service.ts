import type { LiveModel } from './live-model.ts';
import type { ImageModel, MusicModel, VideoModel } from './media-models.ts';
import type { SearchModel } from './search-model.ts';
import type { SpeechModel, TranscriptionModel } from './speech-models.ts';
import type { TextModel } from './text-model.ts';

/** Everything that the product asks of AI models, by capability. */
export interface ModelService {
  /** The companies that receive what users send. */
  providers: string[];
  text: TextModel;
  search: SearchModel;
  image: ImageModel;
  video: VideoModel;
  music: MusicModel;
  speech: SpeechModel;
  transcription: TranscriptionModel;
  live: LiveModel;
}
