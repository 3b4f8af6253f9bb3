import * as z from 'zod';

export const RevenueCatSettings = z.object({
  /** A secret key for API v2. */
  REVENUECAT_API_KEY: z.string(),
  REVENUECAT_PROJECT_ID: z.string(),
  /** The Authorization header that the webhook is set to send. */
  REVENUECAT_WEBHOOK_SECRET: z.string(),
  REVENUECAT_BASE_URL: z.url({ protocol: /^https?$/ }).default('https://api.revenuecat.com'),
});
export type RevenueCatSettings = z.infer<typeof RevenueCatSettings>;
