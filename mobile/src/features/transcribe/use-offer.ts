import { COSTS, totalCredits } from '@multitool/contract';
import { isSubscribed } from '../../account/account.ts';
import { useAccount } from '../../account/use-account.ts';
import { restOf, type Piece } from './transcript.ts';

/** The minutes that the main button would buy. */
export interface Offer {
  fromMinute: number;
  minutes: number;
  /** The minutes after those, which the balance does not cover. */
  uncovered: number;
}

/** Null while the length is unknown, and once every minute has been transcribed. */
export function useOffer(seconds: number | null, jobs: Piece[]): Offer | null {
  const account = useAccount();
  if (seconds === null) return null;
  const rest = restOf(seconds, jobs);
  if (rest.minutes <= 0) return null;

  const credits = account && isSubscribed(account) ? totalCredits(account.balance) : 0;
  const affordable = Math.floor(credits / COSTS.transcribePerMinute);
  // With nothing to spend, the whole price is shown, and a tap leads to the paywall or a top-up.
  const minutes = affordable > 0 ? Math.min(affordable, rest.minutes) : rest.minutes;
  return { fromMinute: rest.fromMinute, minutes, uncovered: rest.minutes - minutes };
}
