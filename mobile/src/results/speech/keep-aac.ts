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
  const path = `${folder}/sound.m4a`;
  try {
    const { toM4a } = await import('./to-m4a.ts');
    const { bytes, seconds } = await toM4a(await files.read(source));
    await files.write(path, bytes);
    return { path, seconds };
  } catch (error) {
    reportError(error);
    files.remove(path);
    // Moving needs no free space, and the server takes the stream as it is.
    await files.moveIn(files.uri(source), bare.path);
    return bare;
  }
}
