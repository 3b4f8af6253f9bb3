import * as Sentry from '@sentry/node';
import type { Monitoring, MonitoringSettings } from './monitoring.ts';
import { safeError } from './safe-error.ts';

const FLUSH_TIMEOUT_MS = 4_000;

/**
 * Sentry's own integrations send bodies, URLs, queries, prompts and error messages. None is
 * installed, so it learns only what the functions below tell it.
 */
export function startSentry(settings: MonitoringSettings): Monitoring {
  Sentry.initWithoutDefaultIntegrations({
    dsn: settings.SENTRY_DSN,
    environment: settings.SENTRY_ENVIRONMENT,
    tracesSampleRate: settings.SENTRY_TRACES_SAMPLE_RATE,
    enableRuntimeChannelInjection: false,
    maxBreadcrumbs: 0,
    dataCollection: {
      userInfo: false,
      cookies: false,
      httpHeaders: false,
      httpBodies: [],
      urlQueryParams: false,
      genAI: { inputs: false, outputs: false },
      databaseQueryData: false,
      stackFrameVariables: false,
    },
  });
  return { watchRequests, traceJob, captureError, close };
}

const watchRequests: Monitoring['watchRequests'] = (app) => {
  app.addHook('onRequest', (request, reply, done) => {
    const span = startTrace({
      op: 'http.server',
      name: `${request.method} ${request.routeOptions.url ?? '(no route)'}`,
      attributes: { requestId: request.id },
    });
    // Unlike the onResponse hook, this also fires when the phone leaves in mid-stream.
    reply.raw.once('close', () => {
      Sentry.setHttpStatus(span, reply.raw.statusCode);
      span.end();
    });
    done();
  });
};

const traceJob: Monitoring['traceJob'] = async ({ id, tool }, run) => {
  const span = startTrace({ op: 'job', name: `job ${tool}`, attributes: { jobId: id } });
  try {
    return await run();
  } catch (error) {
    const { code, type } = safeError(error);
    span.setStatus(Sentry.getSpanStatusFromHttpCode(500)).setAttribute('error.type', code ?? type);
    throw error;
  } finally {
    span.end();
  }
};

const captureError: Monitoring['captureError'] = (error, ids) => {
  const { type, code, message, stack } = safeError(error);
  const frames = Sentry.defaultStackParser(stack);
  Sentry.captureEvent({
    level: 'error',
    exception: { values: [{ type, value: message, stacktrace: { frames } }] },
    tags: { ...ids, code },
  });
};

async function close(): Promise<void> {
  await Sentry.close(FLUSH_TIMEOUT_MS);
}

/** Spans of one trace are sampled together, so each request and job begins its own. */
function startTrace(options: Parameters<typeof Sentry.startInactiveSpan>[0]): Sentry.Span {
  return Sentry.startNewTrace(() => Sentry.startInactiveSpan(options));
}
