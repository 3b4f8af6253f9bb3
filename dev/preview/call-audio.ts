import type { Audio } from '../../mobile/src/device/audio/audio.ts';
import type { CallAudio } from '../../mobile/src/device/audio/call-audio.ts';

export const previewCallAudio: (audio: Audio) => CallAudio = () => 'UNBUILT';
