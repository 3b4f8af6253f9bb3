import type { MediaPath } from '@multitool/contract';
import type { MediaPart } from '../models/model-call.ts';

export interface Photo extends MediaPart {
  width: number;
  height: number;
}

export interface Recording extends MediaPart {
  durationSeconds: number;
}

/** The files that one job may read and write. Another user's upload is not found. */
export interface JobMedia {
  /** An upright JPEG on white, of at most 2,048 px, with no metadata. */
  readPhoto: (uploadId: string) => Promise<Photo>;
  /** The file as it was uploaded. */
  readRecording: (uploadId: string) => Promise<Recording>;
  /** Stores `<name>.<extension>`, with the extension read from the bytes. */
  saveOutput: (name: string, bytes: Buffer) => Promise<MediaPath>;
}
