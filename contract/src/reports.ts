import * as z from 'zod';
import { LIMITS } from './limits.ts';
import { userText } from './text.ts';

export const ReportReason = z.enum([
  'offensive',
  'sexual',
  'violent',
  'hateful',
  'inaccurate',
  'other',
]);
export type ReportReason = z.infer<typeof ReportReason>;

export const ReportRequest = z.object({
  jobId: z.guid(),
  reason: ReportReason,
  comment: userText(LIMITS.reportCommentCharacters).optional(),
  /** A copy of the reported text. A reported file follows in `PUT /v1/reports/:id/media`. */
  content: userText(LIMITS.reportContentCharacters).optional(),
});
export type ReportRequest = z.infer<typeof ReportRequest>;

export interface ReportReceipt {
  id: string;
  status: 'sent';
}
