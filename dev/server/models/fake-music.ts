import type { MusicModel } from '../../../server/src/models/media-models.ts';
import type { Pace } from './pace.ts';

export const fakeMusic: (pace: Pace) => MusicModel = () => 'UNBUILT';
