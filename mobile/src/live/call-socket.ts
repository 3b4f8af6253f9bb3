import { CALL, ServerMessage, type CallStart, type PhoneMessage } from '@multitool/contract';
import { onlineManager } from '@tanstack/react-query';

// The server sends a heartbeat every second.
const DEAD_AFTER_MS = 6_000;
const FIRST_ANSWER_MS = 15_000;
const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 2_000;

interface SocketEvents {
  onMessage: (message: ServerMessage) => void;
  onSound: (pcm: ArrayBuffer) => void;
  onDropped: () => void;
  onGaveUp: () => void;
}

/** A call's connection. Once dialled, it dials again whenever it drops, until it is closed. */
export function createCallSocket(backendUrl: string, start: CallStart, events: SocketEvents) {
  let socket: WebSocket | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let retryMs = FIRST_RETRY_MS;
  let giveUpAt = Date.now() + FIRST_ANSWER_MS;

  function after(milliseconds: number, action: () => void) {
    clearTimeout(timer);
    timer = setTimeout(action, milliseconds);
  }

  function dial() {
    close();
    after(onlineManager.isOnline() ? DEAD_AFTER_MS : 0, drop);
    if (!onlineManager.isOnline()) return;
    socket = new WebSocket(backendUrl.replace(/^http/, 'ws') + CALL.path);
    socket.binaryType = 'arraybuffer';
    socket.onopen = () => send(start);
    socket.onmessage = ({ data }: MessageEvent<string | ArrayBuffer>) => receive(data);
    socket.onclose = drop;
  }

  function receive(data: string | ArrayBuffer) {
    after(DEAD_AFTER_MS, drop);
    if (typeof data === 'string') receiveText(data);
    else events.onSound(data);
  }

  function receiveText(text: string) {
    // A newer server may send kinds of message that this release does not know.
    const { data: message } = ServerMessage.safeParse(JSON.parse(text));
    if (message?.type !== 'error') giveUpAt = Date.now() + CALL.silenceMs;
    if (message?.type === 'ready') retryMs = FIRST_RETRY_MS;
    if (message) events.onMessage(message);
  }

  function drop() {
    close();
    if (Date.now() >= giveUpAt) {
      events.onGaveUp();
      return;
    }
    after(retryMs, dial);
    retryMs = Math.min(2 * retryMs, LONGEST_RETRY_MS);
    events.onDropped();
  }

  function write(data: string | ArrayBuffer) {
    if (socket?.readyState === WebSocket.OPEN) socket.send(data);
  }

  const send = (message: PhoneMessage) => write(JSON.stringify(message));

  function close() {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  return {
    dial,
    send,
    sendSound: (pcm: ArrayBuffer) => write(pcm),
    close,
    /** For when the phone knows that its network has gone, sooner than the socket would. */
    dropNow: () => {
      if (socket) drop();
    },
  };
}
