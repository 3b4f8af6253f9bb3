import { setImmediate as nextTurn } from 'node:timers/promises';
import { damagedFile } from './refusals.ts';
import type { SoundWriter } from './sound-writer.ts';
import { wavOf } from './wav.ts';

interface Band {
  /** How a file of bare frames begins, which tells the decoder the band. */
  header: string;
  sampleRate: number;
}

/** By the names that a 3GP file gives them. */
export const AMR_BANDS = new Map<unknown, Band>([
  ['samr', { header: '#!AMR\n', sampleRate: 8000 }],
  ['sawb', { header: '#!AMR-WB\n', sampleRate: 16_000 }],
]);

/** About a second of sound. Decoding would otherwise hold up every stream and call. */
const BYTES_PER_TURN = 1024;

/** No container that we can write holds AMR, so it is decoded into a WAV file. */
export function amrWriter({ header, sampleRate }: Band): SoundWriter {
  const frames: Uint8Array[] = [];
  return {
    add({ data }) {
      frames.push(data);
    },
    async finish(mostSeconds) {
      const file = Buffer.concat([Buffer.from(header), ...frames]);
      const samples = await decode(file, mostSeconds * sampleRate);
      return { mimeType: 'audio/wav', bytes: await wavOf(samples, sampleRate) };
    },
  };
}

/** Gives 16-bit samples. */
async function decode(file: Buffer, mostSamples: number): Promise<Buffer> {
  const decoder = await (await import('@audio/decode-amr')).decoder();
  const pieces: Buffer[] = [];
  let count = 0;
  try {
    for (let start = 0; start < file.length; start += BYTES_PER_TURN) {
      const [levels = []] = decoder.decode(
        file.subarray(start, start + BYTES_PER_TURN),
      ).channelData;
      count += levels.length;
      if (count > mostSamples) throw damagedFile();
      pieces.push(Buffer.from(new Int16Array(levels.map((level) => level * 32_768)).buffer));
      await nextTurn();
    }
  } finally {
    decoder.free();
  }
  return Buffer.concat(pieces);
}
