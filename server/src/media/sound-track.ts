import {
  BufferSource,
  BufferTarget,
  Conversion,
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
} from 'mediabunny';
import type { Recording } from './job-media.ts';
import { CONTAINERS } from './recordings.ts';

/** Seconds from the start of a recording. */
export interface Span {
  start: number;
  end: number;
}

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
  if (!track || !codec) return null;
  const zero = Math.max(0, await track.getFirstTimestamp());

  return async ({ start, end }: Span): Promise<Recording> => {
    const { format, mimeType } = containerFor(codec);
    const target = new BufferTarget();
    const conversion = await Conversion.init({
      input,
      output: new Output({ format, target }),
      video: { discard: true },
      audio: ({ id }) => ({ discard: id !== track.id }),
      trim: { start: zero + start, end: zero + end },
      copy: { mode: 'forced', shiftTolerance: Infinity },
      tags: {},
    });
    await conversion.execute();
    const bytes = Buffer.from(target.buffer ?? new ArrayBuffer());
    return { mimeType, bytes, durationSeconds: end - start };
  };
}
