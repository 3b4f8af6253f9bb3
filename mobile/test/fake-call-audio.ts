import { createCallAudio } from '../src/device/audio/call-audio.ts';

/** A call's microphone and loudspeaker, which a test works. */
export function fakeCallAudio(audio) {
  let events = null;
  const queue = [];

  async function openLine(lineEvents) {
    events = lineEvents;
    return {
      play: (samples) => queue.push(samples),
      hush: () => queue.splice(0),
      close: async () => (events = null),
    };
  }

  return {
    ...createCallAudio(audio, openLine),
    isOpen: () => events !== null,
    /** The samples that wait to be played. */
    queued: () => queue.flatMap((samples) => [...samples]),
    /** Sound reaches the microphone, in frames of 100 ms. */
    hear(milliseconds = 100) {
      for (let heard = 0; heard < milliseconds; heard += 100) {
        events.onHeard(new Float32Array(1600).fill(0.25));
      }
    },
    finishPlaying: () => queue.splice(0).forEach(() => events.onPlayed()),
    interrupt: () => events.onInterrupted(),
  };
}
