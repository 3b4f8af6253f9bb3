import type { Tool } from '@multitool/contract';
import type { Item } from '../storage/items.ts';

export function toolRoute(tool: Tool): string {
  return tool === 'study' ? '/chat?mode=study' : `/${tool}`;
}

export function conversationRoute(id: string): string {
  return `/chat?id=${id}`;
}

/** The screen that shows a saved item. */
export function itemRoute({ id, tool }: Pick<Item, 'id' | 'tool'>): string {
  const isConversation = tool === 'chat' || tool === 'study' || tool === 'solve';
  return isConversation ? conversationRoute(id) : `/${tool}/${id}`;
}
