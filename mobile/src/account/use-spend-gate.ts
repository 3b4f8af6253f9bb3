import { totalCredits, type Account } from '@multitool/contract';
import { useQueryClient } from '@tanstack/react-query';
import { CONSENTED_PROVIDERS } from '../storage/settings.ts';
import { useStorage } from '../storage/storage.ts';
import { useDetour } from '../ui/use-detour.ts';
import { ACCOUNT, awaitFreshAccount, isSubscribed } from './account.ts';
import { useConnection } from './use-account.ts';

export const PAYWALL_ROUTE = '/paywall';
export const CONSENT_ROUTE = '/sheets/consent';
export const topUpRoute = (credits: number) => `/sheets/not-enough-credits?needed=${credits}`;

/**
 * Gives the check to make before anything is sent to a model. It leads the user through the
 * paywall, a top-up and consent where they are needed, and is true if they came through.
 */
export function useSpendGate(): (credits: number) => Promise<boolean> {
  const { values } = useStorage();
  const queries = useQueryClient();
  const online = useConnection() === 'online';
  const detour = useDetour();

  function holds(rule: (account: Account) => boolean): boolean {
    const account = values.get(ACCOUNT);
    return account !== null && rule(account);
  }

  async function passes(rule: (account: Account) => boolean, route: string): Promise<boolean> {
    if (!holds(rule)) await detour(route);
    return holds(rule);
  }

  const hasConsented = ({ modelProviders }: Account) =>
    modelProviders.every((provider) => values.get(CONSENTED_PROVIDERS).includes(provider));

  return async (credits) => {
    if (!online) return false;
    const canPay = ({ balance }: Account) => totalCredits(balance) >= credits;
    // A renewal or another phone may have changed the answer since we last heard.
    if (!holds(isSubscribed) || !holds(canPay)) await awaitFreshAccount(queries);
    return (
      (await passes(isSubscribed, PAYWALL_ROUTE)) &&
      (await passes(canPay, topUpRoute(credits))) &&
      passes(hasConsented, CONSENT_ROUTE)
    );
  };
}
