import { hash, timingSafeEqual } from 'node:crypto';
import * as z from 'zod';
import { parseInput } from '../../http/parse-input.ts';
import type { Webhook } from '../billing-service.ts';

const Name = z.string().regex(/^[ -~]{1,200}$/);
const Ids = z.array(z.string()).nullish();

const Delivery = z.object({
  event: z.object({
    id: Name,
    type: Name,
    app_user_id: z.string().nullish(),
    original_app_user_id: z.string().nullish(),
    aliases: Ids,
    // A transfer names its customers only here.
    transferred_to: Ids,
  }),
});

export function revenueCatWebhook(secret: string): Webhook {
  return {
    isGenuine: (authorization) => timingSafeEqual(digest(authorization), digest(secret)),
    readEvent(body) {
      const { id, type, ...customers } = parseInput(Delivery, body).event;
      return { id, type, customerIds: Object.values(customers).flatMap((ids) => ids ?? []) };
    },
  };
}

/** People type the secret into the dashboard both with and without `Bearer`. */
function digest(header: string): Buffer {
  return hash('sha256', header.replace(/^Bearer +/i, ''), 'buffer');
}
