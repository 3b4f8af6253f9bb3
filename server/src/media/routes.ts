import * as z from 'zod';
import { AppError } from '../errors.ts';
import type { App } from '../http/app.ts';
import { limitFilesWithoutPlan, rateLimit } from '../http/rate-limit.ts';
import type { Services } from '../services.ts';
import { sendFile } from './download.ts';
import { filesOf } from './files.ts';
import { withIncomingFile } from './incoming.ts';
import { rawBodyRoutes } from './raw-body.ts';
import { saveUpload } from './uploads.ts';

const OutputParams = z.object({ jobId: z.guid(), file: z.string() });

export function mediaRoutes(app: App, services: Services): void {
  const { db, media, now } = services;
  const onRequest = [rateLimit(services, 'uploads'), limitFilesWithoutPlan(services)];

  rawBodyRoutes(app, (scope) => {
    scope.post('/v1/uploads', { onRequest }, ({ raw, user }) =>
      withIncomingFile(media.incomingFolder, raw, (file) => saveUpload(services, user.id, file)),
    );
  });

  app.get(
    '/media/:jobId/:file',
    { schema: { params: OutputParams } },
    async ({ params, user }, reply) => {
      const outputs = await filesOf(db, user.id, now()).where('jobId', '=', params.jobId).execute();
      const file = outputs.find(({ name }) => name === params.file);
      if (!file) throw new AppError('not_found', 'No such file');
      return sendFile(reply, media.store, file);
    },
  );
}
