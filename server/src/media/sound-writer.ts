import type { EncodedPacket } from 'mediabunny';
import type { MediaPart } from '../models/model-call.ts';

/** Makes a file that the provider takes out of a track's packets. */
export interface SoundWriter {
  add: (packet: EncodedPacket) => Promise<void> | void;
  /** Refuses the packets as damaged if they hold more sound than that. */
  finish: (mostSeconds: number) => Promise<MediaPart>;
}
