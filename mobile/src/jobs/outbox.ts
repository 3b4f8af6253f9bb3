import type { ReportRequest } from '@multitool/contract';
import { Mutex } from 'async-mutex';
import { isRefusal, Refusal } from '../api/errors.ts';
import { listReceipts, removeReceipt, type Receipt } from '../storage/receipts.ts';
import {
  markReportSent,
  pendingReports,
  removeSentReportsWithoutItem,
  type Report,
} from '../storage/reports.ts';
import type { TrackerServices } from './attempt.ts';

/** Gives the function that sends the waiting reports and receipts. What fails waits for the next call. */
export function createOutbox({ api, storage }: TrackerServices): () => Promise<void> {
  const lock = new Mutex();

  async function putReport(id: string, report: ReportRequest) {
    try {
      await api.putReport(id, report);
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      // The job belongs to an identity that this phone has lost, so the report may not name it.
      await api.putReport(id, { ...report, jobId: id });
    }
  }

  async function sendReport({ id, jobId, reason, comment, content, mediaPath }: Report) {
    await putReport(id, { jobId, reason, comment, content }).catch(unlessFinal);
    if (mediaPath !== null) await api.putReportMedia(id, mediaPath).catch(unlessFinal);
    await storage.write(async (sql) => {
      await markReportSent(sql, id);
      await removeSentReportsWithoutItem(sql);
    });
    if (mediaPath !== null) storage.files.remove(mediaPath);
  }

  async function sendReceipt({ jobId, abandoned }: Receipt) {
    if (abandoned) await api.cancelJob(jobId).catch(unlessFinal);
    await api.jobReceived(jobId).catch(unlessFinal);
    await storage.write((sql) => removeReceipt(sql, jobId));
  }

  return () =>
    lock.runExclusive(async () => {
      const reports = await storage.read(pendingReports);
      const receipts = await storage.read(listReceipts);
      await Promise.allSettled([...reports.map(sendReport), ...receipts.map(sendReceipt)]);
    });
}

// Sending again cannot change a refusal, unless the server was only busy.
function unlessFinal(error: unknown): void {
  if (!(error instanceof Refusal) || isRefusal(error, 'busy')) throw error;
}
