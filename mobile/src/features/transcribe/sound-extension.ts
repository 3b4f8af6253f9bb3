import { filetypeextension } from 'magic-bytes.js';
import { ADTS, BufferSource, Input } from 'mediabunny';

const PLAYED_ON_IOS = ['3gp', 'flac', 'mov', 'mp3', 'mp4', 'wav'];

/** iOS plays a file by its extension, which recorders often get wrong. Undefined for other types. */
export async function soundExtension(bytes: Uint8Array): Promise<string | undefined> {
  // With a tag in front, a bare AAC stream begins as an MP3 does.
  if (await new Input({ source: new BufferSource(bytes), formats: [ADTS] }).canRead()) return 'aac';
  return filetypeextension(bytes).find((extension) => PLAYED_ON_IOS.includes(extension));
}
