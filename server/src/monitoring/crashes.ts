import type { BaseLogger } from 'pino';
import type { Monitoring } from './monitoring.ts';

/** Reports a crash and exits. Node's own handling would print the error's message. */
export function exitOnCrash(log: BaseLogger, monitoring: Monitoring): void {
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'The server crashed');
    monitoring.captureError(error);
    void monitoring.close().finally(() => process.exit(1));
  });
}
