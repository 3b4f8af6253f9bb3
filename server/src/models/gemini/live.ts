import type { LiveServerMessage } from '@google/genai';
import type { LiveModel, LiveRequest, LiveSession } from '../live-model.ts';
import type { ModelCall } from '../model-call.ts';
import type { GeminiSettings } from '../model-settings.ts';
import { retryOnceIfBusy } from '../provider-errors.ts';
import { eventsOf, historyMessage, setupOf, soundMessage, usageOf } from './live-messages.ts';
import { openLiveSocket, type LiveSocket } from './live-socket.ts';

const MOST_LOSSES_IN_A_ROW = 2;

export function geminiLive(settings: GeminiSettings): LiveModel {
  return { connect: (request, call) => openSession(settings, request, call) };
}

/** One session over as many connections as it takes, since each lasts about ten minutes. */
async function openSession(
  settings: GeminiSettings,
  request: LiveRequest,
  { signal, reportUsage }: ModelCall,
): Promise<LiveSession> {
  const model = settings.GEMINI_LIVE_MODEL;
  const unsent: object[] = [];
  let socket: LiveSocket | undefined;
  let handle: string | undefined;
  let isMidTurn = false;
  let isGoingAway = false;
  let losses = 0;

  async function connect() {
    const setup = setupOf(model, request, handle);
    socket = await retryOnceIfBusy(signal, () =>
      openLiveSocket(settings, { setup, signal, onMessage, onLost }),
    );
    if (setup.historyConfig) send(historyMessage(request.earlierTurns));
    for (const message of unsent.splice(0)) send(message);
  }

  function reconnect() {
    socket?.close();
    socket = undefined;
    isMidTurn = isGoingAway = false;
    connect().catch(request.onFailure);
  }

  function send(message: object) {
    if (socket) socket.send(message);
    else unsent.push(message);
  }

  function onMessage(message: LiveServerMessage) {
    if (message.usageMetadata) reportUsage(usageOf(model, message.usageMetadata));
    if (message.voiceActivity) isMidTurn = true;
    for (const event of eventsOf(message.serverContent ?? {})) {
      isMidTurn = event.type !== 'turn_end';
      if (!isMidTurn) losses = 0;
      request.onEvent(event);
    }

    const { resumable, newHandle } = message.sessionResumptionUpdate ?? {};
    if (resumable) handle = newHandle;
    if (message.goAway) isGoingAway = true;
    // A turn under way is left to finish, and the move waits for the handle that includes it.
    if (isGoingAway && !isMidTurn && (message.goAway ?? resumable)) reconnect();
  }

  function onLost(error: unknown) {
    if (isMidTurn) request.onEvent({ type: 'turn_end' });
    losses += 1;
    if (losses > MOST_LOSSES_IN_A_ROW) request.onFailure(error);
    else reconnect();
  }

  await connect();
  return {
    hear: (pcm) => send(soundMessage(pcm)),
    read: (text) => send({ realtimeInput: { text } }),
    pause: () => send({ realtimeInput: { audioStreamEnd: true } }),
  };
}
