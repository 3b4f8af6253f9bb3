import type { ModelService } from '../../../server/src/models/model-service.ts';
import { fakeImage } from './fake-image.ts';
import { fakeLive } from './fake-live.ts';
import { fakeMusic } from './fake-music.ts';
import { fakeSearch } from './fake-search.ts';
import { fakeSpeech } from './fake-speech.ts';
import { fakeText } from './fake-text.ts';
import { fakeTranscription } from './fake-transcription.ts';
import { fakeVideo } from './fake-video.ts';
import type { Pace } from './pace.ts';

export function fakeModels(pace: Pace): ModelService {
  return {
    providers: ['Sample Models'],
    text: fakeText(pace),
    search: fakeSearch(pace),
    image: fakeImage(pace),
    video: fakeVideo(pace),
    music: fakeMusic(pace),
    speech: fakeSpeech(pace),
    transcription: fakeTranscription(pace),
    live: fakeLive(pace),
  };
}
