import { createStore } from 'zustand/vanilla';
import type { AudioDriver, Microphone, MicrophoneStatus, MicrophoneUse } from './driver.ts';
import type { Claim } from './session.ts';

// Stopping takes a moment, which must not spill into another paid minute.
const STOPPING_SECONDS = 0.5;

export interface Take {
  id: string;
  use: MicrophoneUse;
  /** The file as the microphone writes it. It is usable up to wherever a crash leaves it. */
  path: string;
}

export type Recorder = ReturnType<typeof createRecorder>;

export function createRecorder(driver: AudioDriver, claim: Claim) {
  const store = createStore<(Take & MicrophoneStatus) | null>(() => null);
  let input: { microphone: Microphone; end: () => void } | null = null;

  function onStatus(status: Partial<MicrophoneStatus>) {
    if (input) store.setState(status);
  }

  async function follow(take: Take, microphone: Microphone) {
    const ended = new Promise<void>((end) => (input = { microphone, end }));
    store.setState({ ...take, paused: false, seconds: 0, level: 0 }, true);
    await ended;
    const seconds = store.getState()?.seconds ?? null;
    store.setState(null, true);
    return seconds;
  }

  async function stop() {
    if (!input) return;
    const { microphone, end } = input;
    input = null;
    // The file holds what was said, however the microphone closes.
    await Promise.allSettled([microphone.close()]);
    end();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    captureFolder: driver.captureFolder,
    stop,

    /** Null if the microphone is in use. `ended` gives the take's length, whatever ends it. */
    async start({ id, use }: Omit<Take, 'path'>, maxMinutes: number) {
      const onEnded = () => void stop();
      const release = await claim(use, onEnded);
      if (!release) return null;
      try {
        const maxSeconds = maxMinutes * 60 - STOPPING_SECONDS;
        const microphone = await driver.openMicrophone(maxSeconds, { onStatus, onEnded });
        const take: Take = { id, use, path: microphone.path };
        return { take, ended: follow(take, microphone).finally(release) };
      } catch (error) {
        release();
        throw error;
      }
    },

    setPaused(paused: boolean) {
      if (paused) input?.microphone.pause();
      else input?.microphone.resume();
      onStatus({ paused });
    },
  };
}
