import { MEGABYTE, ReportRequest, type ReportReceipt } from '@multitool/contract';
import * as z from 'zod';
import type { App } from '../http/app.ts';
import { limitFilesWithoutPlan, rateLimit } from '../http/rate-limit.ts';
import { withIncomingFile } from '../media/incoming.ts';
import { rawBodyRoutes } from '../media/raw-body.ts';
import type { Services } from '../services.ts';
import { attachCopy, fileReport, requireOwnReport } from './reports.ts';

const params = z.object({ id: z.guid() });
/** Holds the longest copy, even with every character escaped. */
const bodyLimit = 3 * MEGABYTE;

export function reportRoutes(app: App, services: Services): void {
  const limitReports = rateLimit(services, 'reports');

  app.put(
    '/v1/reports/:id',
    { onRequest: limitReports, bodyLimit, schema: { params, body: ReportRequest } },
    async ({ params: { id }, user, body }): Promise<ReportReceipt> => {
      await fileReport(services, { id, userId: user.id }, body);
      return { id, status: 'sent' };
    },
  );

  rawBodyRoutes(app, (scope) => {
    scope.put(
      '/v1/reports/:id/media',
      { onRequest: [limitReports, limitFilesWithoutPlan(services)], schema: { params } },
      async ({ params: { id }, user, raw }): Promise<ReportReceipt> => {
        const key = { id, userId: user.id };
        await requireOwnReport(services.db, key);
        await withIncomingFile(services.media.incomingFolder, raw, (file) =>
          attachCopy(services, key, file),
        );
        return { id, status: 'sent' };
      },
    );
  });
}
