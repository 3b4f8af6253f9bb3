import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/database.ts';
import type { RateLimits } from './limits.ts';
import type { Media } from './media/open-media.ts';
import type { ModelService } from './models/model-service.ts';
import type { Monitoring } from './monitoring/monitoring.ts';

/** Everything that an entry point hands to the server. */
export interface Services {
  db: Database;
  models: ModelService;
  media: Media;
  monitoring: Monitoring;
  limits: RateLimits;
  log: FastifyBaseLogger;
  now: () => Date;
}
