/** Puts bare 16-bit mono samples into a WAV file. */
export async function wavOf(samples: Buffer, sampleRate: number): Promise<Buffer> {
  const { BufferTarget, EncodedAudioPacketSource, EncodedPacket, Output, WavOutputFormat } =
    await import('mediabunny');
  const codec = 'pcm-s16';
  const source = new EncodedAudioPacketSource(codec);
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  output.addAudioTrack(source);
  await output.start();
  await source.add(new EncodedPacket(samples, 'key', 0, samples.length / 2 / sampleRate), {
    decoderConfig: { codec, sampleRate, numberOfChannels: 1 },
  });
  await output.finalize();
  return Buffer.from(output.target.buffer ?? new ArrayBuffer());
}
