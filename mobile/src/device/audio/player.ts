import { createStore } from 'zustand/vanilla';
import type { Files } from '../files.ts';
import type { AudioDriver, Speaker } from './driver.ts';
import type { Session } from './session.ts';

/** Files to play one after another. */
export interface Track {
  id: string;
  title: string;
  paths: string[];
  /** More files are on their way, so the player waits after the last. */
  growing?: boolean;
}

export interface Playback {
  track: Track | null;
  /** Which file is on. It is past the last one while the player waits for more. */
  part: number;
  playing: boolean;
  position: number;
  duration: number;
  /** The phone could not play the last track. */
  failed: boolean;
}

const SILENCE: Playback = {
  track: null,
  part: 0,
  playing: false,
  position: 0,
  duration: 0,
  failed: false,
};

export const isWaiting = ({ track, part }: Playback) =>
  track !== null && part >= track.paths.length;

export type Player = ReturnType<typeof createPlayer>;

export function createPlayer(driver: AudioDriver, files: Files, session: Session) {
  const { getState, setState, subscribe } = createStore(() => SILENCE);
  let output: { speaker: Speaker; release: () => void } | null = null;

  const isOn = (id: string) => getState().track?.id === id;

  function stop(id: string) {
    if (!isOn(id)) return;
    output?.speaker.close();
    output?.release();
    output = null;
    setState(SILENCE);
  }

  function startPart() {
    const { track, part, playing, position } = getState();
    if (!track || !output) return;
    const path = track.paths[part];
    if (path === undefined) {
      if (!track.growing) stop(track.id);
      return;
    }
    output.speaker.load(files.uri(path));
    if (position > 0) output.speaker.seek(position);
    if (playing) output.speaker.play();
  }

  function openSpeaker({ id, title }: Track): Speaker {
    return driver.openSpeaker(title, {
      onStatus(status) {
        if (!isWaiting(getState())) setState(status);
      },
      onFinished() {
        if (isWaiting(getState())) return;
        setState({ part: getState().part + 1, playing: true, position: 0 });
        startPart();
      },
      onFailed() {
        stop(id);
        setState({ failed: true });
      },
    });
  }

  async function start(track: Track, position: number) {
    if (session.isBusy()) return;
    const claiming = session.claim('playback', () => stop(track.id));
    // The phone's audio takes a moment to wake, in which the track can be paused, moved or stopped.
    setState({ ...SILENCE, track, position, playing: true });
    try {
      const release = await claiming;
      if (release && isOn(track.id)) {
        output = { speaker: openSpeaker(track), release };
        startPart();
      } else {
        release?.();
      }
    } catch (error) {
      stop(track.id);
      throw error;
    }
  }

  function seek(position: number) {
    setState({ position });
    output?.speaker.seek(position);
  }

  return {
    getState,
    subscribe,
    stop,
    seek,

    /** Starts a track, or goes on with it. Nothing plays while the microphone is in use. */
    async play(track: Track, fromSeconds?: number): Promise<void> {
      if (!isOn(track.id)) return start(track, fromSeconds ?? 0);
      if (fromSeconds !== undefined) seek(fromSeconds);
      setState({ playing: true });
      if (!isWaiting(getState())) output?.speaker.play();
    },

    pause(id: string) {
      if (!isOn(id)) return;
      setState({ playing: false });
      output?.speaker.pause();
    },

    /** Tells a growing track of the files that it has by now. */
    extend(id: string, changes: Pick<Track, 'paths' | 'growing'>) {
      const before = getState();
      if (before.track?.id !== id) return;
      setState({ track: { ...before.track, ...changes } });
      if (isWaiting(before) || isWaiting(getState())) startPart();
    },
  };
}
