import type { LiveModel } from '../../../server/src/models/live-model.ts';
import type { Pace } from './pace.ts';

export const fakeLive: (pace: Pace) => LiveModel = () => 'UNBUILT';
