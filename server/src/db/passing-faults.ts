import { setTimeout as sleep } from 'node:timers/promises';
import { FOREIGN_KEY_VIOLATION } from './error-codes.ts';

const CODE_PREFIXES = [
  '08', // A connection fault
  FOREIGN_KEY_VIOLATION, // A row's parent was deleted meanwhile
  '25006', // A failover has left us on a standby
  '25P03', // A transaction stood idle for too long
  '40P01', // A deadlock
  '53300', // Too many connections
  '55000', // The database takes no connections for now
  '57P', // A shutdown or a restart
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
];

// The driver gives these no code.
const MESSAGES =
  /^Connection terminated|^timeout exceeded when trying to connect|is not queryable$/;

/** Whether the same query may well succeed in a moment. */
export function isPassingFault(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const { code, syscall } = error as NodeJS.ErrnoException;
  return (
    syscall === 'connect' ||
    syscall === 'getaddrinfo' ||
    CODE_PREFIXES.some((prefix) => String(code).startsWith(prefix)) ||
    MESSAGES.test(error.message)
  );
}

const RETRY_PAUSES_MS = [50, 200, 1000, 2000, 4000, 8000];

/** For a write that is safe to repeat, and whose loss would waste a model's work. */
export async function retryPassingFaults<Result>(write: () => Promise<Result>): Promise<Result> {
  for (const pause of RETRY_PAUSES_MS) {
    try {
      return await write();
    } catch (error) {
      if (!isPassingFault(error)) throw error;
      await sleep(pause);
    }
  }
  return write();
}
