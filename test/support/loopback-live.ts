import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import { WebSocketServer } from 'ws';
import { geminiLive } from '../../server/src/models/gemini/live.ts';
import { GeminiSettings } from '../../server/src/models/model-settings.ts';
import { modelCall } from './loopback-provider.ts';

export const SET_UP = { setupComplete: {} };

/**
 * A Live API on loopback. Each connection answers its set-up with the next script, and the last is
 * repeated. A script is a list of messages, among which `{ code, reason }` closes the socket.
 */
export async function loopbackLive(...scripts) {
  const connections = [];
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  server.on('connection', (socket, { url }) => {
    const script = scripts[connections.length] ?? scripts.at(-1);
    const received = [];
    const send = (message) =>
      message.code
        ? socket.close(message.code, message.reason)
        : socket.send(Buffer.from(JSON.stringify(message)));
    connections.push({ socket, url, received, send });
    socket.on('message', (data) => received.push(JSON.parse(data)));
    socket.once('message', () => script.forEach(send));
  });
  await once(server, 'listening');

  const ending = new AbortController();
  onTestFinished(() => {
    ending.abort();
    server.close();
  });
  const GEMINI_BASE_URL = `http://127.0.0.1:${server.address().port}`;
  const model = geminiLive(GeminiSettings.parse({ GEMINI_API_KEY: 'test-key', GEMINI_BASE_URL }));

  return {
    model,
    connections,
    endCall: () => ending.abort(),
    /** A session of the real adapter, with all that it has passed on. */
    async connect(request) {
      const [events, failures, call] = [[], [], modelCall(ending.signal)];
      const session = await model.connect(
        {
          instructions: 'Be brief.',
          earlierTurns: [],
          contextTokens: 5000,
          onEvent: (event) => events.push(event),
          onFailure: (error) => failures.push(error),
          ...request,
        },
        call,
      );
      return { ...session, events, failures, usage: call.usage };
    },
  };
}
