import { LIMITS, messagesInContext, type ChatMessage, type ChatTool } from '@multitool/contract';
import { plainText } from '@multitool/contract/markdown';
import { getItem, saveItem, setSearchText } from '../../storage/items.ts';
import type { ToolHandler } from '../tool-handler.ts';
import { messagesOf, questionOf, threadTo, turnsOf } from './conversation.ts';

export interface Question {
  /** The turn that this one follows. */
  parentId: string | null;
  text: string;
  attachmentPath: string | null;
}

// A message cannot be empty, and one that was only a photo is once its photo has dropped out.
const DROPPED_PHOTO = '…';

export const chatHandler: ToolHandler<ChatTool, Question> = {
  follow: 'stream',

  keepFiles: async (input, keep) => ({
    ...input,
    attachmentPath: input.attachmentPath && (await keep(input.attachmentPath)),
  }),

  async started(sql, { id, itemId, tool, input }) {
    const fresh = { id: itemId, tool, title: input.text, thumbnailPath: input.attachmentPath };
    await saveItem(sql, { ...((await getItem(sql, itemId)) ?? fresh), jobId: id });
    await setSearchText(sql, itemId, id, input.text);
  },

  async serverInput(job, { read, upload }) {
    const earlier = threadTo(await read((sql) => turnsOf(sql, job.itemId)), job.input.parentId);
    const context = messagesInContext([...messagesOf(earlier), questionOf(job)]);
    const withPhoto = context
      .filter((message) => message.attachmentPath)
      .slice(-LIMITS.contextPhotos);

    const messages: ChatMessage[] = [];
    for (const message of context) {
      const { role, text, attachmentPath } = message;
      if (attachmentPath && withPhoto.includes(message)) {
        messages.push({ role, text, uploadId: await upload(attachmentPath) });
      } else {
        messages.push({ role, text: text || DROPPED_PHOTO });
      }
    }
    return { messages };
  },

  async save(sql, { id, itemId, input }, answer) {
    const conversation = await getItem(sql, itemId);
    if (!conversation) return;
    const words = plainText(answer);
    // A photo with no note has no title until the answer says what it shows.
    const title = conversation.title || words.replace(/\n.*/s, '');
    await saveItem(sql, { ...conversation, title, preview: words });
    await setSearchText(sql, itemId, id, `${input.text}\n${words}`);
  },
};
