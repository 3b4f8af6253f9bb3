import { utc } from '@date-fns/utc';
import { GRACE_DAYS, MONTHLY_ALLOWANCE, type Entitlement } from '@multitool/contract';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import type { Wallet } from './wallet.ts';

export const PLAN_MONTHS: Record<Entitlement['plan'], number> = { none: 0, monthly: 1, yearly: 12 };

/** A renewal that has not arrived counts as grace, since only the news of it may be late. */
export function currentStatus({
  status,
  periodEnd,
  willRenew,
  now,
}: Pick<Wallet, 'status' | 'periodEnd' | 'willRenew' | 'now'>): Entitlement['status'] {
  if (!periodEnd || status === 'expired' || now < periodEnd) return status;
  const awaitsPayment = willRenew || status === 'grace';
  const daysOverdue = (now.getTime() - periodEnd.getTime()) / millisecondsInDay;
  return awaitsPayment && daysOverdue < GRACE_DAYS ? 'grace' : 'expired';
}

/** Each is counted from the period's start, or 31 January would drift to 28 March. */
export function grantDates({
  plan,
  periodStart,
  periodEnd,
}: Pick<Wallet, 'plan' | 'periodStart' | 'periodEnd'>): Date[] {
  if (!periodStart || !periodEnd) return [];
  return Array.from(
    { length: PLAN_MONTHS[plan] },
    (_, month) => new Date(addMonths(periodStart, month, { in: utc })),
  ).filter((date, month) => month === 0 || date < periodEnd);
}

export function entitlementOf(wallet: Wallet): Entitlement {
  const status = currentStatus(wallet);
  const nextGrantAt = status === 'active' ? nextGrant(wallet) : null;
  return {
    plan: wallet.plan,
    status,
    periodStart: wallet.periodStart?.toISOString() ?? null,
    periodEnd: wallet.periodEnd?.toISOString() ?? null,
    monthlyAllowance: MONTHLY_ALLOWANCE,
    nextGrantAt: nextGrantAt?.toISOString() ?? null,
    willRenew: wallet.willRenew && status !== 'expired',
  };
}

export function isGranted({ grantedFor }: Wallet, grantDate: Date): boolean {
  return grantedFor !== null && grantDate <= grantedFor;
}

function nextGrant(wallet: Wallet): Date | null {
  const inThisPeriod = grantDates(wallet).find((date) => !isGranted(wallet, date));
  return inThisPeriod ?? (wallet.willRenew ? wallet.periodEnd : null);
}
