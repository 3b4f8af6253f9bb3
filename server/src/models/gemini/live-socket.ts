import type { LiveServerMessage } from '@google/genai';
import { WebSocket } from 'ws';
import { AppError } from '../../errors.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { providerError } from '../provider-errors.ts';

const PATH = '/ws/google.ai.generativelanguage.v1beta.GenerativeService.BidiGenerateContent';
const SETUP_MS = 10_000;
const PING_MS = 15_000;
const RATE_LIMITED = /quota|exhausted|rate limit/i;

interface Connection {
  setup: object;
  signal: AbortSignal;
  onMessage: (message: LiveServerMessage) => void;
  /** The provider closed the connection after it was set up. */
  onLost: (error: AppError) => void;
}

export interface LiveSocket {
  send: (message: object) => void;
  close: () => void;
}

/**
 * One connection to the Live API, once it is set up. The SDK's own cannot be abandoned during
 * set-up, and turns an unreadable message into an unhandled rejection, which ends the process.
 */
export function openLiveSocket(
  { GEMINI_BASE_URL, GEMINI_API_KEY }: GeminiSettings,
  { setup, signal, onMessage, onLost }: Connection,
): Promise<LiveSocket> {
  signal.throwIfAborted();
  const { promise, resolve, reject } = Promise.withResolvers<LiveSocket>();
  const socket = new WebSocket(`${GEMINI_BASE_URL}${PATH}?key=${GEMINI_API_KEY}`, {
    perMessageDeflate: false,
  });
  const send = (message: object) => socket.send(JSON.stringify(message));
  const abandon = () => fail(new AppError('failed', 'The call is over'));
  const deadline = setTimeout(() => fail(new AppError('timeout', 'Gemini is silent')), SETUP_MS);
  const pinging = setInterval(checkAlive, PING_MS);
  let hasAnswered = true;
  let state: 'setting_up' | 'open' | 'closed' = 'setting_up';

  function close() {
    state = 'closed';
    clearTimeout(deadline);
    clearInterval(pinging);
    signal.removeEventListener('abort', abandon);
    socket.close();
  }

  function fail(error: AppError) {
    const isLost = state === 'open' && !signal.aborted;
    close();
    if (isLost) onLost(error);
    else reject(error);
  }

  /** A dead connection would otherwise pass for silence, which the user pays for. */
  function checkAlive() {
    if (hasAnswered) socket.ping();
    else fail(new AppError('failed', 'Gemini has stopped answering'));
    hasAnswered = false;
  }

  function receive(data: Buffer) {
    if (state === 'closed') return;
    hasAnswered = true;
    const message = JSON.parse(data.toString()) as LiveServerMessage;
    if (message.setupComplete) {
      state = 'open';
      clearTimeout(deadline);
      resolve({ send, close });
    }
    onMessage(message);
  }

  signal.addEventListener('abort', abandon);
  socket.on('open', () => send({ setup }));
  socket.on('pong', () => (hasAnswered = true));
  socket.on('message', (data: Buffer) => {
    try {
      receive(data);
    } catch {
      fail(new AppError('failed', 'Gemini sent a message that could not be read'));
    }
  });
  // The address holds the key, and a reason can quote the call, so neither is passed on.
  socket.on('unexpected-response', (_, { statusCode = 0 }) => fail(providerError(statusCode)));
  socket.on('error', () => fail(new AppError('failed', 'The connection to Gemini failed')));
  socket.on('close', (code, reason) => {
    const isBusy = RATE_LIMITED.test(reason.toString());
    fail(new AppError(isBusy ? 'busy' : 'failed', `Gemini closed the call with code ${code}`));
  });
  return promise;
}
