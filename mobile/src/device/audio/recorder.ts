import { createStore } from 'zustand/vanilla';
import type { AudioDriver, Microphone, MicrophoneStatus, MicrophoneUse } from './driver.ts';
import type { Session } from './session.ts';

// Stopping takes a moment, which must not spill into another paid minute.
const STOPPING_SECONDS = 0.5;

export interface Take {
  id: string;
  use: MicrophoneUse;
  /** The file as the microphone writes it. It is usable up to wherever a crash leaves it. */
  path: string;
}

export type Recorder = ReturnType<typeof createRecorder>;

export function createRecorder(driver: AudioDriver, session: Session) {
  const store = createStore<(Take & MicrophoneStatus) | null>(() => null);
  let input: { microphone: Microphone; release: () => void } | null = null;
  let announceEnd: ((seconds: number | null) => void) | undefined;

  function onStatus(status: Partial<MicrophoneStatus>) {
    if (input) store.setState(status);
  }

  async function stop() {
    if (!input) return;
    const { microphone, release } = input;
    input = null;
    // The file holds what was said, however the microphone closes.
    await Promise.allSettled([microphone.close()]);
    release();
    announceEnd?.(store.getState()?.seconds ?? null);
    store.setState(null, true);
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    captureFolder: driver.captureFolder,
    stop,

    /** Null if the microphone is in use. */
    async start({ id, use }: Omit<Take, 'path'>, maxMinutes: number): Promise<Take | null> {
      const onEnded = () => void stop();
      const release = await session.claim(use, onEnded);
      if (!release) return null;
      try {
        const maxSeconds = maxMinutes * 60 - STOPPING_SECONDS;
        const microphone = await driver.openMicrophone(maxSeconds, { onStatus, onEnded });
        const take = { id, use, path: microphone.path };
        input = { microphone, release };
        store.setState({ ...take, paused: false, seconds: 0, level: 0 }, true);
        return take;
      } catch (error) {
        release();
        throw error;
      }
    },

    /** Gives the take's length when it ends, to the latest caller only, so that it is saved once. */
    ended: () => new Promise<number | null>((resolve) => (announceEnd = resolve)),

    setPaused(paused: boolean) {
      if (paused) input?.microphone.pause();
      else input?.microphone.resume();
      onStatus({ paused });
    },
  };
}
