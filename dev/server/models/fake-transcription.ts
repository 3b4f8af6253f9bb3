import type { TranscriptionModel } from '../../../server/src/models/speech-models.ts';
import type { Pace } from './pace.ts';

export const fakeTranscription: (pace: Pace) => TranscriptionModel = () => 'UNBUILT';
