import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Output,
  WavOutputFormat,
  WebMOutputFormat,
} from 'mediabunny';
import sharp from 'sharp';

const SAMPLE_RATE = 8000;

/** A plain picture, as a sharp pipeline that the test finishes. */
export function picture({ width = 64, height = 48, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 4, background } });
}

export const jpeg = (options) => picture(options).jpeg().toBuffer();

/** Silence in 16-bit samples, by default as a WAV file. */
export function silence(seconds, { format, codec = 'pcm-s16', startsAt = 0 } = {}) {
  const source = new EncodedAudioPacketSource(codec);
  const decoderConfig = { codec, numberOfChannels: 1, sampleRate: SAMPLE_RATE };
  return mux(format ?? new WavOutputFormat(), async (output) => {
    output.addAudioTrack(source);
    await output.start();
    for (let second = 0; second < seconds; second++) {
      const packet = new EncodedPacket(
        new Uint8Array(2 * SAMPLE_RATE),
        'key',
        startsAt + second,
        1,
      );
      await source.add(packet, { decoderConfig });
    }
  });
}

export function videoWithoutSound() {
  const source = new EncodedVideoPacketSource('vp8');
  return mux(new WebMOutputFormat(), async (output) => {
    output.addVideoTrack(source);
    await output.start();
    await source.add(new EncodedPacket(new Uint8Array(16), 'key', 0, 1), {
      decoderConfig: { codec: 'vp8', codedWidth: 16, codedHeight: 16 },
    });
  });
}

/** The same file with zeros after its end, to reach an exact size. */
export const padded = (bytes, size) => Buffer.concat([bytes], size);

async function mux(format, write) {
  const output = new Output({ format, target: new BufferTarget() });
  await write(output);
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
