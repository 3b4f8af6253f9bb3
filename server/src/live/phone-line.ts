import { PassThrough } from 'node:stream';
import type { WebSocket } from '@fastify/websocket';
import {
  CALL,
  MEGABYTE,
  PhoneMessage,
  type CallEnd,
  type ServerMessage,
} from '@multitool/contract';
import { AppError } from '../errors.ts';
import { parseInput } from '../http/parse-input.ts';
import { realTimeCheck } from './real-time.ts';

export const CLOSE_CODE = { done: 1000, refused: 1008, reconnect: 1012 } as const;

// About 40 seconds of speech.
const MOST_UNREAD_BYTES = 2 * MEGABYTE;

type FromPhone = PhoneMessage | { type: 'sound'; pcm: Buffer } | { type: 'alive' };

export type PhoneLine = ReturnType<typeof openPhoneLine>;

/** A phone's socket, held to the protocol. One that breaks it is told why, and hung up on. */
export function openPhoneLine(socket: WebSocket, now: () => Date) {
  const inbox = new PassThrough({ objectMode: true });
  const isOpen = () => socket.readyState === socket.OPEN;
  const isRealTime = realTimeCheck(now);

  function write(data: string | Buffer) {
    if (socket.bufferedAmount > MOST_UNREAD_BYTES) socket.terminate();
    else if (isOpen()) socket.send(data);
  }

  const send = (message: ServerMessage) => write(JSON.stringify(message));

  function close(code: number) {
    socket.close(code);
    inbox.end();
  }

  function refuse({ code, message, details }: AppError) {
    send({ type: 'error', error: { code, message, ...details } });
    close(CLOSE_CODE.refused);
  }

  function receive(read: () => FromPhone) {
    if (!inbox.writable) return;
    try {
      const message = read();
      if (!isRealTime(message.type === 'sound' ? message.pcm.length : 0)) {
        throw new AppError('invalid_input', 'Messages are arriving faster than real time');
      }
      inbox.write(message);
    } catch (error) {
      inbox.write({ type: 'end' });
      refuse(
        error instanceof AppError ? error : new AppError('invalid_input', 'Text must be JSON'),
      );
    }
  }

  socket.on('message', (data: Buffer, isBinary) =>
    receive(() => (isBinary ? readSound(data) : readText(data))),
  );
  socket.on('ping', () => receive(() => ({ type: 'alive' })));
  socket.on('pong', () => receive(() => ({ type: 'alive' })));
  socket.on('close', () => inbox.end());

  return {
    send,
    sendSound: (pcm: Buffer) => write(pcm),
    close,
    refuse,
    isOpen,
    end(end: CallEnd) {
      send({ type: 'ended', ...end });
      close(CLOSE_CODE.done);
    },
    /** Ends when the socket closes. */
    messages: inbox.iterator({ destroyOnReturn: false }) as AsyncIterableIterator<FromPhone>,
    /** An app cannot see pings, and a muted one sends nothing but the answers to them. */
    beat() {
      send({ type: 'heartbeat' });
      if (isOpen()) socket.ping();
    },
  };
}

function readSound(pcm: Buffer): FromPhone {
  if (pcm.length % 2 !== 0) throw new AppError('invalid_input', 'Sound must be 16-bit samples');
  return { type: 'sound', pcm };
}

function readText(data: Buffer): FromPhone {
  if (data.length > CALL.textBytes) {
    throw new AppError('too_large', `A text message may have ${CALL.textBytes} bytes`);
  }
  return parseInput(PhoneMessage, JSON.parse(data.toString()));
}
