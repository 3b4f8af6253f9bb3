import websocket from '@fastify/websocket';
import { CALL } from '@multitool/contract';
import type { App } from '../http/app.ts';
import type { Services } from '../services.ts';
import { answerCall } from './answer-call.ts';
import { CLOSE_CODE, openPhoneLine } from './phone-line.ts';

// By default a phone that never answers a close would hold up a drain for 30 seconds.
const SOCKET_OPTIONS = { maxPayload: CALL.soundBytes, closeTimeout: 2000 };

/** Add it before the other routes, so that a socket opened on one of those is closed. */
export async function callRoute(app: App, services: Services): Promise<void> {
  const answering = new Map<AbortController, Promise<unknown>>();

  await app.register(websocket, {
    options: SOCKET_OPTIONS,
    // The socket is already closing, with the code that says what was wrong.
    errorHandler: (error) => services.log.info({ err: error }, 'a socket broke the protocol'),
    // Each phone reconnects to another instance. A call whose phone cannot is swept and refunded.
    async preClose() {
      for (const socket of app.websocketServer.clients) socket.close(CLOSE_CODE.reconnect);
      for (const leaving of answering.keys()) leaving.abort();
      await Promise.all(answering.values());
    },
  });

  app.get(CALL.path, { websocket: true }, (socket) => {
    const leaving = new AbortController();
    const answered = answerCall(services, openPhoneLine(socket, services.now), leaving.signal);
    answering.set(
      leaving,
      answered.then(() => answering.delete(leaving)),
    );
  });
}
