import { messagesInContext } from '@multitool/contract';
import {
  messagesOf,
  questionOf,
  threadTo,
  turnsOf,
  type Turn,
} from '../../jobs/tools/conversation.ts';
import { useMarkSeen } from '../../jobs/use-job.ts';
import type { Sql } from '../../storage/database.ts';
import { getItem } from '../../storage/items.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';

export interface Conversation {
  id: string;
  title: string;
  /** Every turn, in every version. */
  turns: Turn[];
  /** The turns on screen. */
  thread: Turn[];
  running: Turn | null;
  /** The oldest turn that the model saw last time, if there are older ones that it did not. */
  contextStartId: string | null;
}

async function readConversation(sql: Sql, id: string): Promise<Conversation> {
  const item = await getItem(sql, id);
  const turns = await turnsOf(sql, id);
  const thread = threadTo(turns, item?.jobId ?? null);
  const running = turns.find((turn) => !turn.result) ?? null;
  return {
    id,
    title: item?.title ?? '',
    turns,
    thread,
    running,
    contextStartId: contextStartOf(thread),
  };
}

function contextStartOf(thread: Turn[]): string | null {
  const sent = [...messagesOf(thread.slice(0, -1)), ...thread.slice(-1).map(questionOf)];
  const [oldestSeen] = messagesInContext(sent);
  return oldestSeen && oldestSeen !== sent[0] ? oldestSeen.jobId : null;
}

export function useConversation(id: string): Conversation | undefined {
  const conversation = useLocalQuery(['conversation', id], (sql) => readConversation(sql, id));
  useMarkSeen(conversation?.turns.at(-1));
  return conversation;
}
