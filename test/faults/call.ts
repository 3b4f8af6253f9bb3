import { on, once } from 'node:events';
import { CALL, COSTS } from '@multitool/contract';
import { WebSocket } from 'ws';

const SPEECH = Buffer.alloc(640, 0x40);

/**
 * Holds a call on one socket. It speaks as it joins and as each minute begins, and hangs up after
 * an answer in its last minute. Returns the server's last message, which is `ended` or `error`.
 */
export async function talk(url, start, { minutes, onStart, signal }) {
  // A socket that is cut while it opens reports that later, when nobody is listening.
  const socket = new WebSocket(url + CALL.path).on('error', () => undefined);
  const send = (message) => socket.send(JSON.stringify(message));
  let paidMinutes = 0;
  try {
    await once(socket, 'open', { signal });
    send({ type: 'start', ...start });
    for await (const [data, isSound] of on(socket, 'message', { signal, close: ['close'] })) {
      if (isSound) continue;
      const message = JSON.parse(data);
      if (message.type === 'ended' || message.type === 'error') return message;
      if (message.type === 'meter') {
        paidMinutes = message.costCredits / COSTS.livePerMinute;
        onStart();
        socket.send(SPEECH);
        send({ type: 'pause' });
      }
      if (message.finished && paidMinutes >= minutes) send({ type: 'end' });
    }
    throw new Error('The socket closed before its call ended');
  } finally {
    socket.terminate();
  }
}
