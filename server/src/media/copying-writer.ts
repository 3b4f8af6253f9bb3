import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  FlacOutputFormat,
  Mp3OutputFormat,
  Mp4OutputFormat,
  OggOutputFormat,
  Output,
  WavOutputFormat,
  type AudioCodec,
  type InputAudioTrack,
} from 'mediabunny';
import { openContainer } from './containers.ts';
import { damagedFile } from './refusals.ts';
import type { SoundWriter } from './sound-writer.ts';

const FEWEST_SAMPLES_IN_AAC_PACKET = 480;

/** Puts packets into their codec's usual container, without decoding them. */
export async function copyingWriter(track: InputAudioTrack): Promise<SoundWriter> {
  const codec = await track.getCodec();
  if (!codec) throw damagedFile();

  const { format, mimeType } = containerFor(codec);
  const output = new Output({ format, target: new BufferTarget() });
  const copy = new EncodedAudioPacketSource(codec);
  const decoderConfig = (await track.getDecoderConfig()) ?? undefined;
  let copied = 0;
  output.addAudioTrack(copy);
  await output.start();

  return {
    add(packet) {
      copied++;
      return copy.add(packet, { decoderConfig });
    },
    async finish(mostSeconds) {
      await output.finalize();
      const bytes = Buffer.from(output.target.buffer ?? new ArrayBuffer());
      const seconds =
        codec === 'aac'
          ? (copied * FEWEST_SAMPLES_IN_AAC_PACKET) / (await track.getSampleRate())
          : await secondsOfSamples(bytes);
      if (seconds > mostSeconds) throw damagedFile();
      return { mimeType, bytes };
    },
  };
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

/** Every container that we write, other than AAC's, counts its samples. */
async function secondsOfSamples(copy: Buffer): Promise<number> {
  using input = openContainer(new BufferSource(copy));
  return (await input.getDurationFromMetadata()) ?? (await input.computeDuration());
}
