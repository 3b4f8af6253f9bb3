import { MEGABYTE } from '@multitool/contract';
import { secondsInHour } from 'date-fns/constants';
import {
  ALL_FORMATS,
  FilePathSource,
  HLS,
  Input,
  Logging,
  LogLevel,
  UnsupportedInputFormatError,
  WavOutputFormat,
  type InputAudioTrack,
} from 'mediabunny';
import { AppError } from '../errors.ts';
import { formatName } from './formats.ts';
import type { IncomingFile } from './incoming.ts';
import { damagedFile, noSound, unsupportedFormat } from './refusals.ts';

// An HLS playlist names other files, which the reader would go on to open.
export const CONTAINERS = ALL_FORMATS.filter((container) => container !== HLS);
/** What can be copied, without decoding, into a container that the provider takes. */
const CODECS = new Set([
  ...['aac', 'mp3', 'opus', 'vorbis', 'flac'],
  ...new WavOutputFormat().getSupportedCodecs(),
]);
/** AMR cannot be copied, but the provider takes the 3GP file around it. */
const AMR_IN_3GP = new Set(['samr', 'sawb']);
const MAX_HOURS = 8;

/** The length of a file's sound track, from its packets: many recorders write none in the header. */
export async function measureRecording({ path, type }: IncomingFile) {
  // Its warnings would land between the lines of our log.
  Logging.level = LogLevel.Silent;
  const format = formatName(type);
  using input = new Input({
    source: new FilePathSource(path, { maxCacheSize: MEGABYTE }),
    formats: CONTAINERS,
  });
  try {
    const track = await input.getPrimaryAudioTrack();
    if (!track) throw noSound(format);
    await requireUsableCodec(track);

    // A piece of a longer stream starts at the time that it had there.
    const start = Math.max(0, await track.getFirstTimestamp());
    const durationSeconds = (await track.computeDuration()) - start;
    if (!(durationSeconds > 0)) throw noSound(format);
    if (durationSeconds > MAX_HOURS * secondsInHour) {
      throw new AppError('too_large', `The recording is over ${MAX_HOURS} hours long`);
    }
    return { durationSeconds, mimeType: type?.mime ?? (await input.getFormat()).mimeType };
  } catch (error) {
    throw refusalFor(error, format);
  }
}

async function requireUsableCodec(track: InputAudioTrack): Promise<void> {
  const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  if (CODECS.has(codec) || AMR_IN_3GP.has(codec)) return;
  // An unknown codec's name comes from the file, so only a short word of it is repeated.
  throw unsupportedFormat(/[\w-]{1,12}/.exec(codec.toUpperCase())?.[0]);
}

function refusalFor(error: unknown, format: string | undefined): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof UnsupportedInputFormatError) return unsupportedFormat(format);
  if (String(error).includes('Unsupported WAVE codec')) return unsupportedFormat('non-PCM WAV');
  return damagedFile(format);
}
