import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { fakeModels } from '../../dev/server/models/fake-models.ts';
import {
  brokenOff,
  providerError,
  retryOnceIfBusy,
} from '../../server/src/models/provider-errors.ts';
import { TOOLS } from '../../server/src/tools/tool-table.ts';
import { jpeg, silence } from '../support/sample-files.ts';
import { FAULTS } from './faults.ts';

const SPEED_UP = 8;
const LONGEST_STALL_MS = 25_000;

/** The sample models, sped up, behind a provider that stalls, fails and rate-limits. */
export async function faultyModels(chance, log) {
  const pace = (milliseconds, signal) => sleep(milliseconds / SPEED_UP, undefined, { signal });
  const { text, search, video, speech, transcription, live, ...others } = fakeModels(pace);

  function strikes(fault, onceIn = 60) {
    const struck = chance.oneIn(onceIn);
    if (struck) log.info({ fault }, 'struck');
    return struck;
  }

  const faulty = (model) => (request, call) =>
    retryOnceIfBusy(call.signal, async () => {
      // Only a chat's timeout is short enough to wait out.
      const longest = request.tier === 'quick' ? 2 * TOOLS.chat.timeoutMs : LONGEST_STALL_MS;
      if (strikes(FAULTS.stall)) await sleep(chance.below(longest), null, { signal: call.signal });
      if (strikes(FAULTS.rateLimit)) throw providerError(429);
      if (strikes(FAULTS.failure)) throw providerError(500);
      const reply = await model(request, call);
      if (strikes(FAULTS.breakOff)) throw brokenOff();
      return reply;
    });

  /** Making a sample picture or tune would cost more than all the server's own work. */
  const readyMade = (mimeType, bytes) => async (_, call) => {
    await pace(3000, call.signal);
    return { finish: 'stop', media: { mimeType, bytes } };
  };

  return {
    ...others,
    text: { write: faulty(text.write) },
    search: { answer: faulty(search.answer) },
    image: { draw: faulty(readyMade('image/jpeg', await jpeg())) },
    music: { compose: faulty(readyMade('audio/wav', await silence(16))) },
    speech: { speak: faulty(speech.speak) },
    transcription: { transcribe: faulty(transcription.transcribe) },
    live: {
      async connect(request, call) {
        const session = await faulty(live.connect)(request, call);
        const pause = () =>
          strikes(FAULTS.droppedCall, 8) ? request.onFailure(brokenOff()) : session.pause();
        return { ...session, pause };
      },
    },
    video: {
      async start({ prompt }) {
        const operation = randomUUID();
        log.info({ operation, jobId: /job (\S+)/.exec(prompt)[1] }, 'video bought');
        await pace(500);
        return operation;
      },
      collect(operation, call) {
        log.info({ operation }, 'video awaited');
        return faulty(video.collect)(operation, call);
      },
      async discard(operation) {
        await pace(100);
        if (strikes(FAULTS.failure)) throw providerError(500);
        log.info({ operation }, 'video discarded');
      },
    },
  };
}
