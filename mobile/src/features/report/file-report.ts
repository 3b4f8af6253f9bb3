import { cleanText, firstCharacters, LIMITS, type JobTool } from '@multitool/contract';
import { randomUUID } from 'expo-crypto';
import { HANDLERS } from '../../jobs/handlers.ts';
import { getJob } from '../../jobs/job-rows.ts';
import { outputFile, type LocalJob } from '../../jobs/local-job.ts';
import { copyToFolder, REPORTS_FOLDER } from '../../storage/folders.ts';
import { getItem } from '../../storage/items.ts';
import { addReport, reportStatusOf, type Report } from '../../storage/reports.ts';
import type { Storage } from '../../storage/storage.ts';

/** Queues a report, with a copy of the result as the model gave it. */
export function fileReport(
  storage: Storage,
  report: Pick<Report, 'jobId' | 'itemId' | 'reason' | 'comment'>,
): Promise<void> {
  return storage.write(async (sql) => {
    if (await reportStatusOf(sql, report.jobId)) return;
    const job = await getJob(sql, report.jobId);
    // A live call has no job on the phone: its transcript is its item's content.
    const output = job ? job.result?.output : (await getItem(sql, report.itemId))?.content;
    const text = typeof output === 'string' ? output : JSON.stringify(output ?? null);
    const file = job && firstFileOf(job);
    await addReport(sql, {
      ...report,
      id: randomUUID(),
      content: firstCharacters(cleanText(text), LIMITS.reportContentCharacters),
      mediaPath: file ? await copyToFolder(storage.files, file, REPORTS_FOLDER) : null,
    });
  });
}

function firstFileOf<Name extends JobTool>(job: LocalJob<Name>): string | undefined {
  const output = job.result?.output;
  const media = output ? HANDLERS[job.tool].mediaOf?.(output)[0] : undefined;
  return media && outputFile(job, media);
}
