import { Mutex } from 'async-mutex';
import type { AudioDriver, AudioUse } from './driver.ts';

/**
 * Takes the phone's audio from whatever has it, and gives the function that hands it back.
 * It gives null while the microphone is in use, so that nothing can cut off a recording or a call.
 */
export type Claim<Use = AudioUse> = (use: Use, onLost: () => void) => Promise<(() => void) | null>;

const GIVES_WAY: AudioUse[] = ['playback', 'video'];

export function createSession(driver: AudioDriver): Claim {
  const changes = new Mutex();
  let holder: { use: AudioUse; onLost: () => void } | null = null;

  return async (use, onLost) => {
    const previous = holder;
    if (previous && !GIVES_WAY.includes(previous.use)) return null;
    const mine = { use, onLost };
    holder = mine;
    previous?.onLost();

    function release() {
      if (holder !== mine) return;
      holder = null;
      void changes.runExclusive(driver.deactivate);
    }

    try {
      await changes.runExclusive(() => driver.activate(use));
    } catch (error) {
      release();
      throw error;
    }
    return holder === mine ? release : null;
  };
}
