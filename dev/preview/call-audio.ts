import { CALL } from '@multitool/contract';
import type { Audio } from '../../mobile/src/device/audio/audio.ts';
import {
  createCallAudio,
  type CallAudio,
  type CallLine,
  type LineEvents,
} from '../../mobile/src/device/audio/call-audio.ts';

const FRAME_MS = 100;
const SPEAKS_AFTER_MS = 2000;
const SPEAKS_UNTIL_MS = 3200;
const TRIES_AGAIN_AFTER_MS = 6000;

function frame(loudness: number): Float32Array {
  const length = (CALL.microphoneHz * FRAME_MS) / 1000;
  return Float32Array.from({ length }, (_, index) => loudness * Math.sin(index / 12));
}

/** In place of a microphone: someone who makes a sound whenever the phone has been quiet a while. */
async function openLine({ onHeard, onPlayed }: LineEvents): Promise<CallLine> {
  const context = new AudioContext({ sampleRate: CALL.speakerHz });
  await context.resume();
  const playing = new Set<AudioBufferSourceNode>();
  let playedUntil = 0;
  let quietMs = 0;

  const microphone = setInterval(() => {
    quietMs = playing.size > 0 ? 0 : (quietMs + FRAME_MS) % TRIES_AGAIN_AFTER_MS;
    const speaks = quietMs > SPEAKS_AFTER_MS && quietMs < SPEAKS_UNTIL_MS;
    onHeard(frame(speaks ? 0.06 + 0.2 * Math.random() : 0));
  }, FRAME_MS);

  return {
    play(samples) {
      const buffer = context.createBuffer(1, samples.length, CALL.speakerHz);
      buffer.copyToChannel(samples, 0);
      const source = new AudioBufferSourceNode(context, { buffer });
      source.connect(context.destination);
      source.onended = () => {
        if (playing.delete(source)) onPlayed();
      };
      const startsAt = Math.max(playedUntil, context.currentTime);
      source.start(startsAt);
      playedUntil = startsAt + buffer.duration;
      playing.add(source);
    },
    hush() {
      for (const source of playing) source.stop();
      playing.clear();
      playedUntil = 0;
    },
    close() {
      clearInterval(microphone);
      return context.close();
    },
  };
}

export const previewCallAudio = (audio: Audio): CallAudio => createCallAudio(audio, openLine);
