import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { characterCount, userText } from '../text.ts';
import { UploadId } from '../uploads.ts';

const Question = z.object({
  role: z.literal('user'),
  text: userText(LIMITS.messageCharacters),
  uploadId: UploadId.optional(),
});

/** Nobody pasted it, so it needs no cleaning. */
const EarlierAnswer = Question.extend({
  role: z.literal('assistant'),
  text: z.string().trim().max(LIMITS.contextCharacters),
});

export const ChatMessage = z
  .discriminatedUnion('role', [Question, EarlierAnswer])
  .refine(({ text, uploadId }) => text !== '' || uploadId !== undefined, {
    error: 'A message needs text or a photo',
  });
export type ChatMessage = z.infer<typeof ChatMessage>;

export const ChatInput = z.object({
  messages: z
    .array(ChatMessage)
    .max(LIMITS.contextMessages)
    .refine((messages) => messages.at(-1)?.role === 'user', {
      error: "The last message must be the user's",
    }),
});
export type ChatInput = z.infer<typeof ChatInput>;

export const SolveInput = ChatInput.refine(({ messages }) => messages.at(-1)?.uploadId, {
  error: 'Camera Solve needs a photo',
});

export type ChatTool = 'chat' | 'study' | 'solve';

/** The latest whole messages that the model sees. They begin with one of the user's. */
export function messagesInContext<Message extends Pick<ChatMessage, 'role' | 'text'>>(
  messages: Message[],
): Message[] {
  const latest = messages.slice(-LIMITS.contextMessages);
  let characters = 0;
  const lastLeftOut = latest.findLastIndex(({ text }) => {
    characters += characterCount(text);
    return characters > LIMITS.contextCharacters;
  });
  const fitting = latest.slice(lastLeftOut + 1);
  const firstQuestion = fitting.findIndex(({ role }) => role === 'user');
  return firstQuestion === -1 ? [] : fitting.slice(firstQuestion);
}

/** The uploads of the latest photos, which are the ones that the model sees. */
export function photosInContext(messages: ChatMessage[]): string[] {
  if (!messages.some(({ uploadId }) => uploadId)) return [];
  return messagesInContext(messages)
    .flatMap(({ uploadId }) => uploadId ?? [])
    .slice(-LIMITS.contextPhotos);
}
