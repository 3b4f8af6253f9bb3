import type { Audio } from './audio.ts';

export interface LineEvents {
  /** A frame from the microphone, at `CALL.microphoneHz`. */
  onHeard: (samples: Float32Array) => void;
  /** The oldest sound in the queue has been played. */
  onPlayed: () => void;
  /** A phone call, another app or an unplugged headset. The line must be closed. */
  onInterrupted: () => void;
}

/** The microphone and the loudspeaker at once. Nothing cancels the echo between them. */
export interface CallLine {
  /** Queues a sound, at `CALL.speakerHz`. */
  play: (samples: Float32Array<ArrayBuffer>) => void;
  /** Empties the queue, with no `onPlayed` for what was in it. */
  hush: () => void;
  close: () => Promise<void>;
}

export interface CallAudio {
  /** Null while a recording has the microphone. */
  open: (events: LineEvents) => Promise<CallLine | null>;
}

export function createCallAudio(
  audio: Pick<Audio, 'claim'>,
  openLine: (events: LineEvents) => Promise<CallLine>,
): CallAudio {
  return {
    async open(events) {
      const release = await audio.claim('call', events.onInterrupted);
      if (!release) return null;
      try {
        const line = await openLine(events);
        return { ...line, close: () => line.close().finally(release) };
      } catch (error) {
        release();
        throw error;
      }
    },
  };
}

export function phoneCallAudio(audio: Pick<Audio, 'claim'>): CallAudio {
  // The library installs its native engine as it is imported, which launching need not wait for.
  return createCallAudio(audio, async (events) =>
    (await import('./phone-call-line.ts')).openPhoneLine(events),
  );
}
