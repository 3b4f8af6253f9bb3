import type { SpeechModel } from '../../../server/src/models/speech-models.ts';
import type { Pace } from './pace.ts';

export const fakeSpeech: (pace: Pace) => SpeechModel = () => 'UNBUILT';
