import type { ImageModel } from '../../../server/src/models/media-models.ts';
import type { Pace } from './pace.ts';

export const fakeImage: (pace: Pace) => ImageModel = () => 'UNBUILT';
