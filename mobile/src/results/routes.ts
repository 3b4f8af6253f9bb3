import type { Tool } from '@multitool/contract';
import type { LocalJob } from '../jobs/local-job.ts';
import type { Item } from '../storage/items.ts';

export function toolRoute(tool: Tool): string {
  return tool === 'study' ? '/chat?mode=study' : `/${tool}`;
}

export function conversationRoute(id: string): string {
  return `/chat?id=${id}`;
}

/** A tool's own screen can have several jobs, so it is told which one to show. */
export function jobRoute({ id, tool }: LocalJob, screen: string): string {
  return screen === toolRoute(tool) ? `${screen}?jobId=${id}` : screen;
}

/** The screen that shows a saved item. */
export function itemRoute({ id, tool }: Pick<Item, 'id' | 'tool'>): string {
  const isConversation = tool === 'chat' || tool === 'study' || tool === 'solve';
  return isConversation ? conversationRoute(id) : `/${tool}/${id}`;
}
