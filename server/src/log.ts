import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';
import { safeError } from './monitoring/safe-error.ts';

/** JSON lines, to standard output by default. Log an error as `err`, which drops what it quotes. */
export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: safeError } }, destination);
}
