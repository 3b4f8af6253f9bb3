import {
  EncodedPacketSink,
  PCM_AUDIO_CODECS,
  type EncodedPacket,
  type InputAudioTrack,
} from 'mediabunny';

/** In seconds. */
export interface Span {
  start: number;
  end: number;
}

/** A frame of uncompressed sound holds one sample of each channel. */
interface Frames {
  perSecond: number;
  bytesEach: number;
}

/** The packets between two of a track's timestamps. Compressed ones can reach a little past them. */
export async function* packetsIn(track: InputAudioTrack, span: Span): AsyncIterable<EncodedPacket> {
  const sink = new EncodedPacketSink(track);
  const frames = await framesOf(track);
  const first = (await sink.getPacket(span.start)) ?? undefined;
  for await (const packet of sink.packets(first)) {
    if (packet.timestamp >= span.end) return;
    yield frames ? trimmed(packet, span, frames) : packet;
  }
}

/** Null for compressed sound. */
async function framesOf(track: InputAudioTrack): Promise<Frames | null> {
  const name = await track.getCodec();
  const codec = PCM_AUDIO_CODECS.find((uncompressed) => uncompressed === name);
  if (!codec) return null;
  // As in `pcm-s16`. A-law and µ-law have no number in their names.
  const bits = Number(/\d+/.exec(codec)?.[0] ?? 8);
  const channels = await track.getNumberOfChannels();
  return { perSecond: await track.getSampleRate(), bytesEach: (channels * bits) / 8 };
}

/** A MOV file holds uncompressed sound in packets that can last minutes. One frame always stays. */
function trimmed(packet: EncodedPacket, span: Span, { perSecond, bytesEach }: Frames) {
  const count = Math.floor(packet.byteLength / bytesEach);
  const frameAt = (time: number) => Math.round((time - packet.timestamp) * perSecond);
  const from = Math.max(0, Math.min(frameAt(span.start), count - 1));
  const to = Math.min(count, Math.max(frameAt(span.end), from + 1));
  if (from === 0 && to === count) return packet;
  return packet.clone({
    data: packet.data.subarray(from * bytesEach, to * bytesEach),
    timestamp: packet.timestamp + from / perSecond,
    duration: (to - from) / perSecond,
  });
}
