import type { FastifyBaseLogger } from 'fastify';
import type { BillingService } from './billing/billing-service.ts';
import type { Database } from './db/database.ts';
import type { JobQueue } from './jobs/queue.ts';
import type { RateLimits } from './limits.ts';
import type { Media } from './media/open-media.ts';
import type { ModelService } from './models/model-service.ts';
import type { Monitoring } from './monitoring/monitoring.ts';

/** Everything that an entry point hands to the server. */
export interface Services {
  db: Database;
  queue: JobQueue;
  models: ModelService;
  billing: BillingService;
  media: Media;
  monitoring: Monitoring;
  limits: RateLimits;
  log: FastifyBaseLogger;
  now: () => Date;
}
