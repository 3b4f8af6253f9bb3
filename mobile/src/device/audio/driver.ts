export type MicrophoneUse = 'recording' | 'dictation';
export type AudioUse = 'playback' | 'video' | 'call' | MicrophoneUse;

export interface SpeakerEvents {
  /** Also tells of a pause made by the system or from the lock screen. */
  onStatus: (status: { playing: boolean; position: number; duration: number }) => void;
  onFinished: () => void;
  onFailed: () => void;
}

export interface Speaker {
  load: (uri: string) => void;
  play: () => void;
  pause: () => void;
  seek: (seconds: number) => void;
  close: () => void;
}

export interface MicrophoneStatus {
  /** By the user, or by the system for a phone call. */
  paused: boolean;
  seconds: number;
  /** From 0, silence, to 1. */
  level: number;
}

export interface MicrophoneEvents {
  /** Comes about ten times a second. */
  onStatus: (status: MicrophoneStatus) => void;
  /** An end that the app did not ask for, such as the time limit. */
  onEnded: () => void;
}

export interface Microphone {
  /** The file that is being written, in `captureFolder`. */
  path: string;
  pause: () => void;
  resume: () => void;
  close: () => Promise<void>;
}

export interface PickedFile {
  name: string;
  uri: string;
  size: number | undefined;
  /** Removes the temporary copy, if the picker made one. */
  release: () => void;
}

/** The native calls under `Audio`, which is all of it that development and tests replace. */
export interface AudioDriver {
  activate: (use: AudioUse) => Promise<void>;
  deactivate: () => Promise<void>;
  /** The title is for the lock screen. */
  openSpeaker: (title: string, events: SpeakerEvents) => Speaker;
  /** Starts recording. */
  openMicrophone: (maxSeconds: number, events: MicrophoneEvents) => Promise<Microphone>;
  captureFolder: string;
  pickFile: () => Promise<PickedFile | null>;
}
