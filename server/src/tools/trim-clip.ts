import {
  BufferSource,
  BufferTarget,
  Conversion,
  Input,
  MP3,
  Mp3OutputFormat,
  Output,
  WAVE,
  WavOutputFormat,
} from 'mediabunny';

/** The first seconds of an MP3 or WAV file, copied without decoding. */
export async function trimClip(clip: Buffer, seconds: number): Promise<Buffer> {
  using input = new Input({ source: new BufferSource(clip), formats: [MP3, WAVE] });
  const format = (await input.getFormat()) === MP3 ? new Mp3OutputFormat() : new WavOutputFormat();
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target }),
    trim: { end: seconds },
    copy: { mode: 'forced', shiftTolerance: Infinity },
  });
  await conversion.execute();
  return Buffer.from(target.buffer ?? new ArrayBuffer(0));
}
