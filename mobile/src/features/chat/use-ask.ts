import { COSTS, type ChatTool } from '@multitool/contract';
import type { Question } from '../../jobs/tools/chat.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { conversationRoute } from '../../results/routes.ts';

export type Mode = 'chat' | 'study';

/** True if the question went out. */
export type Ask = (tool: ChatTool, question: Question) => Promise<boolean>;

export function useAsk(conversationId: string): Ask {
  const startJob = useStartJob();
  const screen = conversationRoute(conversationId);
  return async (tool, input) =>
    (await startJob({ tool, input, itemId: conversationId, screen }, COSTS[tool])) !== null;
}
