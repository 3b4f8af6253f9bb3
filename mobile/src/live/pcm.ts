import { CALL } from '@multitool/contract';

const FULL_SCALE = 0x7fff;
const QUIETEST_DECIBELS = -55;
const LOUDEST_DECIBELS = -15;
const WAV_HEADER_BYTES = 44;

// Typed arrays are little-endian on every phone, as PCM on the socket and in a WAV file is.

export function toPcm(samples: Float32Array): ArrayBuffer {
  return Int16Array.from(samples, (sample) => Math.max(-1, Math.min(1, sample)) * FULL_SCALE)
    .buffer;
}

export function toSamples(pcm: ArrayBuffer): Float32Array<ArrayBuffer> {
  const whole = new Int16Array(pcm, 0, Math.floor(pcm.byteLength / 2));
  return new Float32Array(whole).map((sample) => sample / FULL_SCALE);
}

/** From 0 for a quiet room to 1 for loud speech. */
export function loudness(samples: Float32Array): number {
  const power = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length;
  const share =
    (10 * Math.log10(power) - QUIETEST_DECIBELS) / (LOUDEST_DECIBELS - QUIETEST_DECIBELS);
  return Math.max(0, Math.min(1, share));
}

/** A reply's sound as a file that any player opens. */
export function toWav(pieces: ArrayBuffer[]): Uint8Array {
  const size = pieces.reduce((sum, piece) => sum + piece.byteLength, 0);
  const letters = (text: string) => new TextEncoder().encode(text).buffer;
  const header = [
    letters('RIFF'),
    Uint32Array.of(WAV_HEADER_BYTES - 8 + size).buffer,
    letters('WAVEfmt '),
    Uint32Array.of(16).buffer,
    Uint16Array.of(1, 1).buffer, // PCM, mono
    Uint32Array.of(CALL.speakerHz, CALL.speakerHz * 2).buffer,
    Uint16Array.of(2, 16).buffer, // Bytes and bits in a sample
    letters('data'),
    Uint32Array.of(size).buffer,
  ];
  const file = new Uint8Array(WAV_HEADER_BYTES + size);
  let offset = 0;
  for (const part of [...header, ...pieces]) {
    file.set(new Uint8Array(part), offset);
    offset += part.byteLength;
  }
  return file;
}

export function fromWav(file: Uint8Array): ArrayBuffer {
  return new Uint8Array(file.subarray(WAV_HEADER_BYTES)).buffer;
}
