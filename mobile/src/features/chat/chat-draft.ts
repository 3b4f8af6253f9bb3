import type { ChatTool } from '@multitool/contract';
import type { Question } from '../../jobs/tools/chat.ts';
import { draft } from '../../storage/drafts.ts';
import type { Kept } from '../../storage/kept-values.ts';

export type Composition = Omit<Question, 'parentId'>;

export interface ChatDraft {
  next: Composition;
  /** An earlier question that is being rewritten. The next one waits underneath it. */
  edit: (Question & { tool: ChatTool }) | null;
}

const BLANK: Composition = { text: '', attachmentPath: null };
const EMPTY: ChatDraft = { next: BLANK, edit: null };

/** A conversation that has not begun has no id yet. */
export function chatDraft(conversationId: string | undefined): Kept<ChatDraft> {
  return draft(conversationId ?? 'new-chat', EMPTY);
}
