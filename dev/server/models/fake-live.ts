import { CALL } from '@multitool/contract';
import type { LiveModel, LiveRequest, LiveSession } from '../../../server/src/models/live-model.ts';
import type { ModelCall } from '../../../server/src/models/model-call.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';
import { sampleExchange } from './sample-calls.ts';

const CONNECTING_MS = 200;
const THINKING_MS = 700;
const SYLLABLE = /.{1,4}/gu;
// A model speaks ahead of its listener: a syllable lasts 200 ms, and is made in less.
const SYLLABLE_SAMPLES = CALL.speakerHz / 5;
const MAKING_A_SYLLABLE_MS = 80;

const SPEECH_PEAK = 1500;
const BYTES_OF_QUIET_THAT_END_SPEECH = 0.4 * 2 * CALL.microphoneHz;

/** Takes any loud sound for a sample sentence, and hums a sample reply once it is quiet again. */
export function fakeLive(pace: Pace): LiveModel {
  return {
    async connect(request, call) {
      await pace(CONNECTING_MS, call.signal);
      return fakeSession(pace, request, call);
    },
  };
}

function fakeSession(pace: Pace, request: LiveRequest, call: ModelCall): LiveSession {
  const { onEvent, onFailure } = request;
  let turns = request.earlierTurns.length;
  let quietBytes: number | undefined;
  let replying: AbortController | undefined;

  async function reply(written: string | undefined, signal: AbortSignal) {
    const exchange = sampleExchange(turns++, request.languages);
    if (written === undefined) onEvent({ type: 'heard', text: exchange.heard });
    if ((await obeyMarks(written ?? '', signal)) === 'blocked') onEvent({ type: 'blocked' });
    await pace(THINKING_MS, signal);
    for (const [text] of exchange.reply.matchAll(SYLLABLE)) {
      onEvent({ type: 'reply', text });
      onEvent({ type: 'sound', pcm: syllable() });
      await pace(MAKING_A_SYLLABLE_MS, signal);
    }
    endTurn();
  }

  function startReply(written?: string) {
    replying = new AbortController();
    const signal = AbortSignal.any([call.signal, replying.signal]);
    reply(written, signal).catch((error: unknown) => {
      if (!signal.aborted) onFailure(error);
    });
  }

  function endTurn() {
    replying?.abort();
    replying = undefined;
    call.reportUsage({ model: 'sample', inputTokens: 0, outputTokens: 0 });
    onEvent({ type: 'turn_end' });
  }

  function hearSpeech() {
    quietBytes = 0;
    if (!replying) return;
    onEvent({ type: 'interrupted' });
    endTurn();
  }

  function hearQuiet(bytes: number) {
    if (quietBytes === undefined) return;
    quietBytes += bytes;
    if (quietBytes < BYTES_OF_QUIET_THAT_END_SPEECH) return;
    quietBytes = undefined;
    startReply();
  }

  return {
    hear: (pcm) => (isLoud(pcm) ? hearSpeech() : hearQuiet(pcm.length)),
    read: startReply,
    pause: () => hearQuiet(Infinity),
  };
}

function isLoud(pcm: Buffer): boolean {
  return new Int16Array(Uint8Array.from(pcm).buffer).some((sample) => sample > SPEECH_PEAK);
}

function syllable(): Buffer {
  const samples = Int16Array.from(
    { length: SYLLABLE_SAMPLES },
    (_, index) => 4000 * Math.sin(index / 18) * Math.sin((Math.PI * index) / SYLLABLE_SAMPLES),
  );
  return Buffer.from(samples.buffer);
}
