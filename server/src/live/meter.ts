import { CALL, COSTS, type ServerMessage } from '@multitool/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { readWallet } from '../credits/wallet-store.ts';
import { retryPassingFaults } from '../db/passing-faults.ts';
import { reserveMinute } from '../jobs/live-minutes.ts';
import type { Services } from '../services.ts';
import type { HeldCall } from './call-row.ts';

export type Meter = ReturnType<typeof createMeter>;

/** A call's minutes and its silence, by the server's clock. It keeps both in the call's state. */
export function createMeter(services: Services, { job, state }: HeldCall) {
  const { db, now } = services;
  const time = () => now().getTime();
  return {
    isSilent: () => time() - state.spokeAt >= CALL.silenceMs,
    noteSpeech() {
      state.spokeAt = time();
    },

    isPaid: () => time() < state.paidUntil,
    /** Throws if the wallet may not pay. */
    async beginMinute() {
      await retryPassingFaults(() => reserveMinute(services, job, state.minutes + 1));
      state.minutes += 1;
      state.paidUntil = time() + millisecondsInMinute;
    },

    async reading(): Promise<ServerMessage> {
      const { allowanceRemaining, packRemaining } = await retryPassingFaults(() =>
        readWallet(db, job.userId, now()),
      );
      const costCredits = state.minutes * COSTS.livePerMinute;
      return { type: 'meter', costCredits, balance: { allowanceRemaining, packRemaining } };
    },
  };
}
