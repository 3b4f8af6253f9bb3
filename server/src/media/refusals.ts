import { AppError } from '../errors.ts';

export function unsupportedFormat(format: string | undefined): AppError {
  const message = format
    ? `The ${format} format is not supported`
    : 'The file is not a picture, sound or video in any known format';
  return new AppError('unsupported_media', message, { format });
}

export function damagedFile(format?: string): AppError {
  return new AppError('unsupported_media', 'The file is damaged or incomplete', {
    format,
    flaw: 'damaged',
  });
}

export function noSound(format: string | undefined): AppError {
  return new AppError('unsupported_media', 'The file has no sound track', {
    format,
    flaw: 'no_sound',
  });
}

export function joinedRecordings(format: string | undefined): AppError {
  return new AppError('unsupported_media', 'The file is several recordings joined end to end', {
    format,
    flaw: 'joined',
  });
}
