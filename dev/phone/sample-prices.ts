import type { Prices } from '../../mobile/src/device/store.ts';

export const SAMPLE_PRICES: Prices = {
  plans: {
    monthly: { billed: '$9.99', perMonth: '$9.99', amount: 9.99 },
    yearly: { billed: '$89.99', perMonth: '$7.50', amount: 89.99 },
  },
  packs: { 100: '$2.99', 300: '$7.99', 1000: '$22.99' },
};
