import { readFile } from 'node:fs/promises';
import { ADTS, BufferSource, EncodedPacketSink, MP3, OGG, type InputAudioTrack } from 'mediabunny';
import { openContainer } from './containers.ts';
import { lastBytes, type IncomingFile } from './incoming.ts';

const OGG_PAGE = { ordinary: 'OggS\0\0', firstOfStream: 'OggS\0\x02' };
const ENDING_BYTES = 16_384;

/**
 * Whether a file goes on with sound that its track leaves out. Players take files that were joined
 * end to end, but the reader stops at a second Ogg stream, and where a rate or the channels change.
 */
export async function isJoined(file: IncomingFile, track: InputAudioTrack): Promise<boolean> {
  const format = await track.input.getFormat();
  if (format === OGG) return hasLaterOggStream(await readFile(file.path));
  return (format === MP3 || format === ADTS) && endsInOtherSound(file, track);
}

function hasLaterOggStream(bytes: Buffer): boolean {
  const firstOrdinary = bytes.indexOf(OGG_PAGE.ordinary);
  return firstOrdinary !== -1 && bytes.includes(OGG_PAGE.firstOfStream, firstOrdinary);
}

async function endsInOtherSound(file: IncomingFile, track: InputAudioTrack) {
  const ending = await lastBytes(file, ENDING_BYTES);
  const lastPacket = await new EncodedPacketSink(track).getPacket(Infinity);
  if (!lastPacket || ending.includes(Buffer.from(lastPacket.data))) return false;

  // What follows the track may be only a tag or padding.
  using rest = openContainer(new BufferSource(ending));
  return await rest.canRead();
}
