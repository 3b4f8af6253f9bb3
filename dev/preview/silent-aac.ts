// One frame of an AAC stream: its header, for 16 kHz mono, and 1,024 samples of silence.
const FRAME = [0xff, 0xf1, 0x60, 0x40, 0x01, 0x7f, 0xfc, 0x01, 0x18, 0x20, 0x07];
const FRAMES_PER_SECOND = 16_000 / 1024;

/** Silence, in the format that the phone's microphone writes. */
export function silentAac(seconds: number): Uint8Array {
  const frames = Math.floor(seconds * FRAMES_PER_SECOND);
  return Uint8Array.from(Array.from({ length: frames }, () => FRAME).flat());
}
