import type { Socket } from 'node:net';
import { AppError } from '../errors.ts';
import type { App } from './app.ts';

const MOST_WAITING = 16;

/**
 * A client may send requests without reading the answers, and Node starts on all of them at once.
 * Each would hold memory, or a file, for as long as the first goes unread.
 */
export function limitPipelining(app: App): void {
  const waiting = new WeakMap<Socket, number>();
  function count(connection: Socket, change: number) {
    const total = (waiting.get(connection) ?? 0) + change;
    waiting.set(connection, total);
    return total;
  }

  app.addHook('onRequest', ({ socket }, reply, done) => {
    // An answer is given the socket only once those before it have gone out.
    if (!reply.raw.socket) {
      reply.raw.once('close', () => count(socket, -1));
      if (count(socket, 1) > MOST_WAITING) {
        socket.destroy();
        throw new AppError('busy', 'Too many requests are waiting on one connection');
      }
    }
    done();
  });
}
