import { CALL } from '@multitool/contract';

// A twentieth over, for a phone's fast clock and for the messages between its frames.
const BYTES_PER_MS = (1.05 * 2 * CALL.microphoneHz) / 1000;
const AHEAD_MS = 1500;

// A network that has stalled delivers what it held all at once.
const CATCH_UP_MS = 30_000;

// So that a flood of tiny messages is too fast as well.
const SHORTEST_MESSAGE_MS = 5;

/** Gives a function that counts a message's sound, and is false if that outruns the clock. */
export function realTimeCheck(now: () => Date): (soundBytes: number) => boolean {
  let heardUntil = now().getTime();
  return (soundBytes) => {
    const time = now().getTime();
    heardUntil = Math.max(heardUntil, time - CATCH_UP_MS);
    heardUntil += Math.max(soundBytes / BYTES_PER_MS, SHORTEST_MESSAGE_MS);
    return heardUntil <= time + AHEAD_MS;
  };
}
