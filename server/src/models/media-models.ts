import type { MediaPart, MediaReply, ModelCall } from './model-call.ts';

/** The only shapes that the image model draws. */
export const IMAGE_RATIOS = [
  ...(['1:8', '1:4', '9:16', '2:3', '3:4', '4:5', '1:1'] as const),
  ...(['5:4', '4:3', '3:2', '16:9', '21:9', '4:1', '8:1'] as const),
];
export type ImageRatio = (typeof IMAGE_RATIOS)[number];

export interface ImageRequest {
  prompt: string;
  aspectRatio: ImageRatio;
  /** The picture to change. Without one, the model draws from the prompt alone. */
  photo?: MediaPart;
}

export interface ImageModel {
  draw: (request: ImageRequest, call: ModelCall) => Promise<MediaReply>;
}

export interface VideoRequest {
  prompt: string;
  photo: MediaPart;
  aspectRatio: '16:9' | '9:16';
  seconds: number;
}

/** A video is an operation at the provider, which any process that has its id can follow. */
export interface VideoModel {
  /** Buys the video, and returns the operation's id. */
  start: (request: VideoRequest, signal: AbortSignal) => Promise<string>;
  /** Waits for the operation to end, through any fault that may pass. */
  collect: (operationId: string, call: ModelCall) => Promise<MediaReply>;
  /** Stops the operation, and deletes all that the provider holds of it. Safe to repeat. */
  discard: (operationId: string) => Promise<void>;
}

export interface MusicModel {
  /** The clip is always about 30 seconds long. */
  compose: (prompt: string, call: ModelCall) => Promise<MediaReply>;
}
