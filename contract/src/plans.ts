import * as z from 'zod';

export const MONTHLY_ALLOWANCE = 500;
export const GRACE_DAYS = 3;

export const PaidPlan = z.enum(['monthly', 'yearly']);
export type PaidPlan = z.infer<typeof PaidPlan>;

export const PACK_SIZES = [100, 300, 1000] as const;
export const PackSize = z.literal(PACK_SIZES);
export type PackSize = z.infer<typeof PackSize>;

/** The product ids to create in both stores. */
export const PLAN_PRODUCTS: Record<PaidPlan, string> = {
  monthly: 'plan_monthly',
  yearly: 'plan_yearly',
};
export const PACK_PRODUCTS: Record<PackSize, string> = {
  100: 'credits_100',
  300: 'credits_300',
  1000: 'credits_1000',
};
