import {
  withTurn,
  type CallEnd,
  type CallSetup,
  type CallTurn,
  type EndReason,
} from '@multitool/contract';
import type { Sql } from '../storage/database.ts';
import { itemFolder } from '../storage/folders.ts';
import { saveItem, setSearchText } from '../storage/items.ts';

export interface Ending {
  reason: EndReason | 'no_microphone';
  retryAt?: string;
}

/** A call as History keeps it. Its id is also its item's and its job's. */
export interface CallRecord {
  id: string;
  setup: CallSetup;
  turns: CallTurn[];
  /** The turns whose sound is kept. */
  replayable: string[];
  seconds: number;
  costCredits: number;
  refundedCredits: number;
  ending: Ending | null;
}

export function newRecord(id: string, setup: CallSetup): CallRecord {
  return {
    id,
    setup,
    turns: [],
    replayable: [],
    seconds: 0,
    costCredits: 0,
    refundedCredits: 0,
    ending: null,
  };
}

/** Adds what the server has. It saves once a second, so the phone can have more of a turn. */
export function withMissedTurns(turns: CallTurn[], fromServer: CallTurn[]): CallTurn[] {
  const isNews = ({ id, reply }: CallTurn) =>
    !turns.some((known) => known.id === id && known.reply.length >= reply.length);
  return fromServer.filter(isNews).reduce(withTurn, turns);
}

/** The record with the server's last word on it. */
export function withEnd(record: CallRecord, end: CallEnd): CallRecord {
  return {
    ...record,
    turns: withMissedTurns(record.turns, end.turns),
    costCredits: end.costCredits,
    refundedCredits: end.refundedCredits,
    ending: record.ending ?? { reason: end.reason },
  };
}

export function transcriptText({ turns }: CallRecord): string {
  return turns.map(({ heard, reply }) => `${heard}\n${reply}`.trim()).join('\n\n');
}

/** Where a translation's sound is kept, for replaying. */
export function replyPath(callId: string, turnId: string): string {
  return `${itemFolder(callId)}/${turnId}.wav`;
}

/** A call in which nothing was said leaves no item. */
export async function saveRecord(sql: Sql, record: CallRecord, at?: Date): Promise<void> {
  const { id, setup, turns } = record;
  if (!turns[0]) return;
  const { heard: title, reply: preview } = turns[0];
  await saveItem(sql, { id, jobId: id, tool: setup.tool, title, preview, content: record }, at);
  await setSearchText(sql, id, 'transcript', transcriptText(record));
}
