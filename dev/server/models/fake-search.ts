import type { SearchModel } from '../../../server/src/models/search-model.ts';
import type { Pace } from './pace.ts';

export const fakeSearch: (pace: Pace) => SearchModel = () => 'UNBUILT';
