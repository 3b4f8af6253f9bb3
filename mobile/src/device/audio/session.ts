import { Mutex } from 'async-mutex';
import type { AudioDriver, AudioUse } from './driver.ts';

export interface Session {
  /** A recording or a call has the microphone, and nothing may cut it off. */
  isBusy: () => boolean;
  /**
   * Takes the phone's audio from whatever has it, and gives the function that hands it back.
   * Null if it is busy, or if something else has claimed it meanwhile.
   */
  claim: (use: AudioUse, onLost: () => void) => Promise<(() => void) | null>;
}

const GIVES_WAY: AudioUse[] = ['playback', 'video'];

export function createSession(driver: AudioDriver): Session {
  const changes = new Mutex();
  let holder: { use: AudioUse; onLost: () => void } | null = null;
  const isBusy = () => holder !== null && !GIVES_WAY.includes(holder.use);

  async function claim(use: AudioUse, onLost: () => void) {
    if (isBusy()) return null;
    const previous = holder;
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
  }

  return { isBusy, claim };
}
