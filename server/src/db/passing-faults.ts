import { setTimeout as sleep } from 'node:timers/promises';

// In order: connection faults, deadlocks, a shutdown, too many connections, a transaction left idle,
// a row whose parent was deleted meanwhile, and the socket's own faults.
const CODES = /^(08...|40...|57P..|53300|25P03|23503|ECONNRESET|ECONNREFUSED|EPIPE|ETIMEDOUT)$/;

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
    CODES.test(code ?? '') ||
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
