import { callEndOf, type CallEnd } from '@multitool/contract';
import type { Api } from '../api/api.ts';
import { isRefusal } from '../api/errors.ts';
import type { JobTracker } from '../jobs/tracker.ts';
import { itemFolder } from '../storage/folders.ts';
import { getItem } from '../storage/items.ts';
import type { Kept, KeptValues } from '../storage/kept-values.ts';
import { addReceipt } from '../storage/receipts.ts';
import type { Storage } from '../storage/storage.ts';
import { saveRecord, withEnd, type CallRecord } from './call-record.ts';

export interface SettleServices {
  api: Api;
  storage: Storage;
  tracker: JobTracker;
}

export interface UnsettledCall {
  id: string;
  /** It has ended, but the server could not be asked about it then. */
  overdue: boolean;
  /** Its record while it has no turn, and so no item. After that, a missing item was deleted. */
  blank: CallRecord | null;
}

/** A call is listed before it is dialled, so that one the app is killed in is settled too. */
export const UNSETTLED_CALLS: Kept<UnsettledCall[]> = { key: 'calls/unsettled', initial: [] };

function othersThan(values: KeptValues, id: string): UnsettledCall[] {
  return values.get(UNSETTLED_CALLS).filter((call) => call.id !== id);
}

export function listAsUnsettled(values: KeptValues, call: UnsettledCall): Promise<void> {
  return values.set(UNSETTLED_CALLS, [...othersThan(values, call.id), call]);
}

/**
 * Ends a call's job if it is still open, and gives its item the final cost and any missed turn.
 * Only then may the server erase its copy. Null if the call never reached the server.
 */
export async function settleCall(
  { api, storage, tracker }: SettleServices,
  { id, blank }: UnsettledCall,
): Promise<CallEnd | null> {
  const end = await api.cancelJob(id).then(callEndOf, (error: unknown) => {
    if (isRefusal(error, 'not_found')) return null;
    throw error;
  });
  await storage.write(async (sql) => {
    const item = await getItem<CallRecord>(sql, id);
    if (!item) storage.files.remove(itemFolder(id));
    if (!end) return;
    if (item) await saveRecord(sql, withEnd(item.content, end), new Date(item.updatedAt));
    else if (blank) await saveRecord(sql, withEnd(blank, end));
    await addReceipt(sql, { jobId: id, abandoned: 0 });
  });
  await storage.values.set(UNSETTLED_CALLS, othersThan(storage.values, id));
  void tracker.sendOutbox();
  return end;
}
