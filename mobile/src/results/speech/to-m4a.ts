import {
  ADTS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';

// So that the screen answers while an hour is converted.
const PACKETS_BETWEEN_RESTS = 500;

/** Copies the packets itself, since the library's `Conversion` would double its share of the bundle. */
export async function toM4a(aac: Uint8Array): Promise<{ bytes: Uint8Array; seconds: number }> {
  const input = new Input({ source: new BufferSource(aac), formats: [ADTS] });
  const track = await input.getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error('The recording holds no sound');

  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const copy = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(copy);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await copy.add(packet, { decoderConfig });
    if (packet.sequenceNumber % PACKETS_BETWEEN_RESTS === 0) {
      await new Promise((resume) => setTimeout(resume, 0));
    }
  }
  await output.finalize();

  if (!output.target.buffer) throw new Error('The recording could not be converted');
  return { bytes: new Uint8Array(output.target.buffer), seconds: await track.computeDuration() };
}
