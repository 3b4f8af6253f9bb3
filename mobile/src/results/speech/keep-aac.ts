import type { Device } from '../../device/device.ts';

/** A sound file on the phone. Its length is null until it has been measured. */
export interface Sound {
  path: string;
  seconds: number | null;
}

/**
 * Keeps a bare AAC stream in a folder, as an M4A: Android cannot seek in the bare stream.
 * Null if it holds nothing. It can be run again after a crash at any point.
 */
export async function keepAac(
  { files, reportError }: Pick<Device, 'files' | 'reportError'>,
  source: string,
  folder: string,
): Promise<Sound | null> {
  const bare = { path: `${folder}/sound.aac`, seconds: null };
  if (files.exists(bare.path)) return bare;
  if (!files.exists(source) || files.size(source) === 0) return null;
  try {
    const path = `${folder}/sound.m4a`;
    const { bytes, seconds } = await toM4a(await files.read(source));
    await files.write(path, bytes);
    return { path, seconds };
  } catch (error) {
    // Moving needs no free space, and the server takes the stream as it is.
    reportError(error);
    await files.moveIn(files.uri(source), bare.path);
    return bare;
  }
}

async function toM4a(aac: Uint8Array) {
  const { ADTS, BufferSource, BufferTarget, Conversion, Input, Mp4OutputFormat, Output } =
    await import('mediabunny');
  const input = new Input({ source: new BufferSource(aac), formats: [ADTS] });
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  const conversion = await Conversion.init({ input, output, copy: { mode: 'forced' } });
  // A minute of sound at a time, so that the screen answers while an hour is converted.
  for (let until = 60; conversion.state !== 'done'; until += 60) {
    await conversion.execute({ until });
    await new Promise((resume) => setTimeout(resume, 0));
  }
  if (!output.target.buffer) throw new Error('The recording could not be converted');
  return { bytes: new Uint8Array(output.target.buffer), seconds: await input.computeDuration() };
}
