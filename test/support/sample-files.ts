import {
  ALL_FORMATS,
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  EncodedVideoPacketSource,
  Input,
  Mp4OutputFormat,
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
export function silence(
  seconds,
  { format, codec = 'pcm-s16', startsAt = 0, packetSeconds = 1 } = {},
) {
  const source = new EncodedAudioPacketSource(codec);
  const decoderConfig = { codec, numberOfChannels: 1, sampleRate: SAMPLE_RATE };
  return mux(format ?? new WavOutputFormat(), async (output) => {
    output.addAudioTrack(source);
    await output.start();
    for (let second = 0; second < seconds; second += packetSeconds) {
      const packet = new EncodedPacket(
        new Uint8Array(2 * SAMPLE_RATE * packetSeconds),
        'key',
        startsAt + second,
        packetSeconds,
      );
      await source.add(packet, { decoderConfig });
    }
  });
}

const SILENT_PACKETS = {
  /** 20 ms. */
  opus: {
    data: Uint8Array.of(0xf8, 0xff, 0xfe),
    codec: 'opus',
    sampleRate: 48_000,
    description: Buffer.from('OpusHead\x01\x01\0\0\x80\xbb\0\0\0\0\0', 'latin1'),
  },
  /** 64 ms. */
  aac: {
    data: Uint8Array.of(0x01, 0x18, 0x20, 0x07),
    codec: 'mp4a.40.2',
    sampleRate: 16_000,
    description: Uint8Array.of(0x14, 0x08),
  },
};

/** Packets of silence, whose timestamps say that they last so long in all. */
export function compressedSilence(seconds, { format, codec, packets = 1000, ...packet }) {
  const source = new EncodedAudioPacketSource(codec);
  const { data, ...config } = { ...SILENT_PACKETS[codec], ...packet };
  const decoderConfig = { ...config, numberOfChannels: 1 };
  const each = seconds / packets;
  return mux(format, async (output) => {
    output.addAudioTrack(source);
    await output.start();
    for (let index = 0; index < packets; index++) {
      await source.add(new EncodedPacket(data, 'key', index * each, each), { decoderConfig });
    }
  });
}

/** A whole frame, of 20 ms. */
const AMR_PAUSE = 0x7c;

/** The library cannot write AMR, so this is an AAC track that is filled with it and renamed. */
export async function silentAmr(seconds, { band = 'samr', claims = seconds, packets = 1000 } = {}) {
  const data = Buffer.alloc((50 * seconds) / packets, AMR_PAUSE);
  const format = new Mp4OutputFormat();
  const file = await compressedSilence(claims, { format, codec: 'aac', packets, data });
  file.write(band, file.indexOf('mp4a'));
  file.write('free', file.indexOf('esds'));
  return file;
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

export function durationOf(file) {
  return new Input({ source: new BufferSource(file), formats: ALL_FORMATS }).computeDuration();
}

async function mux(format, write) {
  const output = new Output({ format, target: new BufferTarget() });
  await write(output);
  await output.finalize();
  return Buffer.from(output.target.buffer);
}
