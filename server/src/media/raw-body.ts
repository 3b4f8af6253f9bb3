import type { App } from '../http/app.ts';

/** Adds routes that read `request.raw` themselves, whatever content type it claims or lacks. */
export function rawBodyRoutes(app: App, addRoutes: (scope: App) => void): void {
  void app.register((scope: App, _options, done) => {
    // Fastify refuses a malformed type before any parser is asked.
    scope.addHook('onRequest', (request, _reply, next) => {
      request.headers['content-type'] = 'application/octet-stream';
      next();
    });
    scope.addContentTypeParser('application/octet-stream', (_request, _body, next) => next(null));
    addRoutes(scope);
    done();
  });
}
