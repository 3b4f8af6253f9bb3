import type { Tool } from '@multitool/contract';
import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

export const MonitoringSettings = z.object({
  SENTRY_DSN: z.url({ protocol: /^https?$/ }).optional(),
  SENTRY_ENVIRONMENT: z.string().default('production'),
  /** The share of requests and jobs that are timed. Every error is reported. */
  SENTRY_TRACES_SAMPLE_RATE: z.coerce.number().min(0).max(1).default(0.1),
});
export type MonitoringSettings = z.infer<typeof MonitoringSettings>;

export interface Monitoring {
  /** Times the routes that are added after this call. */
  watchRequests: (app: FastifyInstance) => void;
  traceJob: <Result>(
    job: { id: string; tool: Tool },
    run: () => Promise<Result>,
  ) => Promise<Result>;
  captureError: (error: unknown, ids?: { requestId?: string; jobId?: string }) => void;
  /** Sends what is still waiting. */
  close: () => Promise<void>;
}

export const NO_MONITORING: Monitoring = {
  watchRequests: () => undefined,
  traceJob: (_, run) => run(),
  captureError: () => undefined,
  close: () => Promise.resolve(),
};

export async function startMonitoring(settings: MonitoringSettings): Promise<Monitoring> {
  if (!settings.SENTRY_DSN) return NO_MONITORING;
  const { startSentry } = await import('./sentry.ts');
  return startSentry(settings);
}
