import type { Audio } from '../../mobile/src/device/audio/audio.ts';
import type { Files } from '../../mobile/src/device/files.ts';

export const previewAudio: (files: Files) => Audio = () => 'UNBUILT';
