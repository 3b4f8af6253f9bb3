import { randomUUID } from 'node:crypto';
import Fastify, { LogController, type FastifyReply, type FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { AppError } from '../errors.ts';
import type { Services } from '../services.ts';
import type { App } from './app.ts';
import { errorHandler } from './error-handler.ts';
import { parseJsonBodies } from './json-body.ts';
import { parseInput } from './parse-input.ts';
import { limitPipelining } from './pipelining.ts';

const JobParams = z.object({ jobId: z.guid().optional().catch(undefined) });

/** Fastify with our parsing, errors and request log, and no routes yet. */
export function createApp(
  { log, monitoring }: Pick<Services, 'log' | 'monitoring'>,
  trustProxy: string[],
): App {
  const sendError = errorHandler(monitoring);
  const app = Fastify({
    loggerInstance: log,
    // Fastify's own lines hold the URL and the client's address.
    logController: new LogController({
      disableRequestLogging: true,
      requestIdLogLabel: 'requestId',
    }),
    genReqId: () => randomUUID(),
    trustProxy,
    // Drops a client that has neither sent nor read anything for this long.
    connectionTimeout: 120_000,
    frameworkErrors: sendError,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => ({
    value: parseInput(schema, data),
  }));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new AppError('not_found', 'No such route');
  });
  parseJsonBodies(app);
  limitPipelining(app);
  monitoring.watchRequests(app);
  // iOS would keep a copy of each answer in its URL cache, where Clear all cannot reach it.
  app.addHook('onRequest', (_, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    logRequest(request, reply);
    done();
  });
  return app;
}

function logRequest({ log, method, params, routeOptions }: FastifyRequest, reply: FastifyReply) {
  const { jobId } = JobParams.parse(params ?? {});
  const ms = Math.round(reply.elapsedTime);
  log.info({ method, route: routeOptions.url, jobId, status: reply.statusCode, ms }, 'request');
}
