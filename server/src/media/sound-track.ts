import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  FlacOutputFormat,
  Input,
  Logging,
  LogLevel,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
  type AudioCodec,
  type InputAudioTrack,
} from 'mediabunny';
import type { Recording } from './job-media.ts';
import { CONTAINERS } from './recordings.ts';

/** Seconds from the start of a recording. */
export interface Span {
  start: number;
  end: number;
}

/** A span as a file of its own. It begins with a whole packet, so a little before it was asked to. */
export interface Cut extends Recording {
  startsAt: number;
}

/** Copying is all in memory, and would otherwise hold up every stream and call in the process. */
const PACKETS_PER_TURN = 100;

function containerFor(codec: AudioCodec) {
  switch (codec) {
    case 'aac':
      return { format: new Mp4OutputFormat(), mimeType: 'audio/m4a' };
    case 'mp3':
      return { format: new Mp3OutputFormat(), mimeType: 'audio/mp3' };
    case 'opus':
    case 'vorbis':
      return { format: new OggOutputFormat(), mimeType: 'audio/ogg' };
    case 'flac':
      return { format: new FlacOutputFormat(), mimeType: 'audio/flac' };
    default:
      return { format: new WavOutputFormat(), mimeType: 'audio/wav' };
  }
}

/**
 * Gives a function that copies a span of a recording's sound, without decoding it, into a file of
 * its own with no pictures and no tags. Null for AMR, which cannot be copied.
 */
export async function soundCutter(recording: Recording) {
  // Its warnings would land between the lines of our log.
  Logging.level = LogLevel.Silent;
  const input = new Input({ source: new BufferSource(recording.bytes), formats: CONTAINERS });
  const track = await input.getPrimaryAudioTrack();
  const codec = await track?.getCodec();
  return track && codec ? (span: Span) => copySpan(track, codec, span) : null;
}

async function copySpan(track: InputAudioTrack, codec: AudioCodec, span: Span): Promise<Cut> {
  const { format, mimeType } = containerFor(codec);
  const output = new Output({ format, target: new BufferTarget() });
  const copy = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(copy);
  await output.start();

  const packets = new EncodedPacketSink(track);
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  const zero = Math.max(0, await track.getFirstTimestamp());
  const first = (await packets.getPacket(zero + span.start)) ?? undefined;
  const shift = first?.timestamp ?? zero;
  let copied = 0;
  for await (const packet of packets.packets(first)) {
    if (packet.timestamp >= zero + span.end) break;
    await copy.add(packet.clone({ timestamp: packet.timestamp - shift }), { decoderConfig });
    if (++copied % PACKETS_PER_TURN === 0) await nextTurn();
  }
  await output.finalize();

  const bytes = Buffer.from(output.target.buffer ?? new ArrayBuffer());
  const startsAt = Math.max(0, shift - zero);
  return { mimeType, bytes, startsAt, durationSeconds: span.end - startsAt };
}
