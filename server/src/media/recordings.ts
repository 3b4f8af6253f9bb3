import { MEGABYTE } from '@multitool/contract';
import { secondsInHour } from 'date-fns/constants';
import {
  FilePathSource,
  UnsupportedInputFormatError,
  WavOutputFormat,
  type InputAudioTrack,
} from 'mediabunny';
import { AppError } from '../errors.ts';
import { AMR_BANDS } from './amr-writer.ts';
import { openContainer } from './containers.ts';
import { formatName } from './formats.ts';
import type { IncomingFile } from './incoming.ts';
import { isJoined } from './joined-recordings.ts';
import { damagedFile, joinedRecordings, noSound, unsupportedFormat } from './refusals.ts';

/** What can be copied, without decoding, into a container that the provider takes. */
const CODECS = new Set([
  ...['aac', 'mp3', 'opus', 'vorbis', 'flac'],
  ...new WavOutputFormat().getSupportedCodecs(),
]);
const MAX_HOURS = 8;

/** The length of a file's sound track, from its packets: many recorders write none in the header. */
export async function measureRecording(file: IncomingFile) {
  const { path, type } = file;
  const format = formatName(type);
  using input = openContainer(new FilePathSource(path, { maxCacheSize: MEGABYTE }));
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
    if (await isJoined(file, track)) throw joinedRecordings(format);
    return { durationSeconds, mimeType: type?.mime ?? (await input.getFormat()).mimeType };
  } catch (error) {
    throw refusalFor(error, format);
  }
}

async function requireUsableCodec(track: InputAudioTrack): Promise<void> {
  const codec = (await track.getCodec()) ?? String(await track.getInternalCodecId());
  if (CODECS.has(codec) || AMR_BANDS.has(codec)) return;
  // An unknown codec's name comes from the file, so only a short word of it is repeated.
  throw unsupportedFormat(/[\w-]{1,12}/.exec(codec.toUpperCase())?.[0]);
}

function refusalFor(error: unknown, format: string | undefined): AppError {
  if (error instanceof AppError) return error;
  if (error instanceof UnsupportedInputFormatError) return unsupportedFormat(format);
  if (String(error).includes('Unsupported WAVE codec')) return unsupportedFormat('non-PCM WAV');
  return damagedFile(format);
}
