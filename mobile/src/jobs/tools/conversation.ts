import type { ChatTool } from '@multitool/contract';
import type { Sql } from '../../storage/database.ts';
import { jobsOfItem } from '../job-rows.ts';
import type { LocalJob } from '../local-job.ts';

/**
 * A question, its answer and what it cost. Turns form a tree: regenerating or editing one adds a
 * version beside it, so the earlier answer and all that followed it stay reachable.
 */
export type Turn = LocalJob<ChatTool>;

export interface Message {
  jobId: string;
  role: 'user' | 'assistant';
  text: string;
  attachmentPath: string | null;
}

export function turnsOf(sql: Sql, conversationId: string): Promise<Turn[]> {
  return jobsOfItem(sql, conversationId, ['chat', 'study', 'solve']);
}

/** The turns from the start of the conversation to the given one. */
export function threadTo(turns: Turn[], lastId: string | null): Turn[] {
  const byId = new Map<string | null, Turn>(turns.map((turn) => [turn.id, turn]));
  const thread: Turn[] = [];
  for (let turn = byId.get(lastId); turn; turn = byId.get(turn.input.parentId)) thread.push(turn);
  return thread.reverse();
}

/** The newest turn that follows from the given one, or that one itself. */
export function latestAfter(turns: Turn[], id: string): string {
  const branch: (string | null)[] = [id];
  for (const turn of turns) {
    if (branch.includes(turn.input.parentId)) branch.push(turn.id);
  }
  return branch.at(-1) ?? id;
}

export function questionOf({ id, input }: Pick<Turn, 'id' | 'input'>): Message {
  return { jobId: id, role: 'user', text: input.text, attachmentPath: input.attachmentPath };
}

/** A question that got no answer is left out, so that whatever was wrong with it is not sent again. */
export function messagesOf(thread: Turn[]): Message[] {
  return thread.flatMap((turn) => {
    const text = turn.result?.output;
    if (!text?.trim()) return [];
    return [questionOf(turn), { jobId: turn.id, role: 'assistant', text, attachmentPath: null }];
  });
}
