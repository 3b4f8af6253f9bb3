import { setImmediate as nextTurn } from 'node:timers/promises';
import { LIMITS } from '@multitool/contract';
import { BufferSource, type InputAudioTrack } from 'mediabunny';
import { AMR_BANDS, amrWriter } from './amr-writer.ts';
import { openContainer } from './containers.ts';
import { copyingWriter } from './copying-writer.ts';
import type { Recording } from './job-media.ts';
import { damagedFile } from './refusals.ts';
import { packetsIn, type Span } from './span-packets.ts';

/** Some spans, one after another, as a file of their own. */
interface Cut extends Recording {
  /** The time in the recording of its first packet, which can be a little before the first span. */
  startsAt: number;
  /** Where each span ends in this file. */
  ends: number[];
}

export type SoundCutter = (...spans: Span[]) => Promise<Cut>;

/** Cutting is all in memory, and would otherwise hold up every stream and call in the process. */
const PACKETS_PER_TURN = 100;
// Compressed sound is cut between packets, so one huge packet would be in every span whole.
const LARGEST_CUT = { seconds: 20 * 60, bytes: 2 * LIMITS.audioBytes };
const OVERHANG_SECONDS = 5;

/** Gives a function that puts spans of a recording's sound into a file with no pictures or tags. */
export async function soundCutter(recording: Buffer): Promise<SoundCutter> {
  const track = await openContainer(new BufferSource(recording)).getPrimaryAudioTrack();
  if (!track) throw damagedFile();
  return (...spans) => cutSpans(track, spans);
}

async function cutSpans(track: InputAudioTrack, spans: Span[]): Promise<Cut> {
  const band = AMR_BANDS.get(await track.getInternalCodecId());
  const writer = band ? amrWriter(band) : await copyingWriter(track);

  const zero = Math.max(0, await track.getFirstTimestamp());
  const ends: number[] = [];
  let startsAt: number | undefined;
  let durationSeconds = 0;
  let added = 0;
  let bytes = 0;
  for (const { start, end } of spans) {
    let shift: number | undefined;
    for await (const packet of packetsIn(track, { start: zero + start, end: zero + end })) {
      bytes += packet.byteLength;
      if (bytes > LARGEST_CUT.bytes) throw damagedFile();

      startsAt ??= Math.max(0, packet.timestamp - zero);
      shift ??= packet.timestamp - durationSeconds;
      const timestamp = packet.timestamp - shift;
      await writer.add(packet.clone({ timestamp }));
      durationSeconds = timestamp + packet.duration;
      if (++added % PACKETS_PER_TURN === 0) await nextTurn();
    }
    ends.push(durationSeconds);
  }

  const file = await writer.finish(mostSound(spans, durationSeconds));
  return { ...file, durationSeconds, startsAt: startsAt ?? 0, ends };
}

/** The price goes by a file's timestamps, and the provider's by the sound that is really in it. */
function mostSound(spans: Span[], secondsByTimestamps: number): number {
  const asked = spans.reduce((sum, { start, end }) => sum + end - start, 0);
  const expected = Math.min(secondsByTimestamps, asked + OVERHANG_SECONDS);
  return Math.min(2 * expected + 1, LARGEST_CUT.seconds);
}
