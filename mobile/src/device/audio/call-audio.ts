import type { Audio } from './audio.ts';

export type CallAudio = 'UNBUILT';

export const phoneCallAudio: (audio: Audio) => CallAudio = () => 'UNBUILT';
