import type { VideoModel } from '../../../server/src/models/media-models.ts';
import type { Pace } from './pace.ts';

export const fakeVideo: (pace: Pace) => VideoModel = () => 'UNBUILT';
