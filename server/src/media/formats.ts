import { fileTypeFromFile, type FileTypeResult } from 'file-type';

const FAMILIAR_NAMES: Record<string, string> = {
  jpg: 'JPEG',
  tif: 'TIFF',
  aif: 'AIFF',
  asf: 'WMA',
};

/** A header too broken to read is no known type. */
export function typeOfFile(path: string): Promise<FileTypeResult | undefined> {
  return fileTypeFromFile(path).catch(() => undefined);
}

export function formatName(type: FileTypeResult | undefined): string | undefined {
  return type && (FAMILIAR_NAMES[type.ext] ?? type.ext.toUpperCase());
}

export function isPicture(type: FileTypeResult | undefined): boolean {
  return type?.mime.startsWith('image/') ?? false;
}

export function isMedia(type: FileTypeResult): boolean {
  return /^(image|audio|video)\//.test(type.mime);
}
