import { CALL } from '@multitool/contract';
import { Mutex } from 'async-mutex';
import type { CallAudio, CallLine } from '../device/audio/call-audio.ts';
import { loudness, toPcm, toSamples } from './pcm.ts';

// A room rings on after the phone stops, and a Bluetooth speaker lags by a quarter of a second.
const ECHO_SAMPLES = 0.4 * CALL.microphoneHz;

// Short enough for the level to follow syllables.
const PIECE_SAMPLES = 0.1 * CALL.speakerHz;

interface TurnTakingEvents {
  onSpeech: (pcm: ArrayBuffer) => void;
  /** The microphone has stopped being passed on. */
  onPause: () => void;
  onSpeaking: (speaking: boolean) => void;
  /** The loudness of whoever has the turn. */
  onLevel: (level: number) => void;
  onInterrupted: () => void;
}

/** Passes the microphone on only while the phone is quiet, so that it never answers itself. */
export function takeTurns(callAudio: CallAudio, events: TurnTakingEvents) {
  const changes = new Mutex();
  const queuedLevels: number[] = [];
  let line: CallLine | null = null;
  let echoLeft = 0;
  let muted = false;
  let wasListening = false;

  function onHeard(samples: Float32Array) {
    const isListening = !muted && queuedLevels.length === 0 && echoLeft <= 0;
    echoLeft -= samples.length;
    if (isListening) events.onSpeech(toPcm(samples));
    else if (wasListening) events.onPause();
    if (queuedLevels.length === 0) events.onLevel(isListening ? loudness(samples) : 0);
    wasListening = isListening;
  }

  function dequeue(count: number) {
    if (queuedLevels.splice(0, count).length === 0) return;
    events.onLevel(queuedLevels[0] ?? 0);
    echoLeft = ECHO_SAMPLES;
    if (queuedLevels.length === 0) events.onSpeaking(false);
  }

  function hush() {
    line?.hush();
    dequeue(Infinity);
  }

  return {
    hush,
    setMuted(value: boolean) {
      muted = value;
    },

    play(pcm: ArrayBuffer) {
      const samples = toSamples(pcm);
      for (let start = 0; line && start < samples.length; start += PIECE_SAMPLES) {
        const piece = samples.slice(start, start + PIECE_SAMPLES);
        line.play(piece);
        if (queuedLevels.push(loudness(piece)) === 1) events.onSpeaking(true);
      }
    },

    /** False while a recording has the microphone. */
    open: () =>
      changes.runExclusive(async () => {
        const { onInterrupted } = events;
        line ??= await callAudio.open({ onHeard, onPlayed: () => dequeue(1), onInterrupted });
        return line !== null;
      }),

    close: () =>
      changes.runExclusive(async () => {
        hush();
        events.onLevel(0);
        const closing = line;
        line = null;
        await closing?.close();
      }),
  };
}
