import type { TextRequest } from '../../../server/src/models/text-model.ts';

// UNBUILT
export const sampleWriting: (request: TextRequest) => string | undefined = () => undefined;
