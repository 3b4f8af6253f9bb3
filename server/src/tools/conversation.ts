import { LIMITS, messagesInContext, photosInContext, type ChatInput } from '@multitool/contract';
import type { JobMedia } from '../media/job-media.ts';
import type { Turn } from '../models/text-model.ts';
import { dateRule, languageRule } from './prompt-rules.ts';
import { requireText } from './replies.ts';
import type { ToolContext, ToolResult } from './tool.ts';

const FORMAT_RULE = `Format with Markdown for a narrow screen: short paragraphs, lists, headings \
only in long answers, tables of at most four columns, and fenced code with its language named. Write \
maths in LaTeX, between \\( and \\) in a sentence and between \\[ and \\] on its own line. Use no \
HTML and no images.`;

/** Streams the next answer in a conversation. Chat, Study and Camera Solve differ by `role`. */
export async function answer(
  role: string,
  input: ChatInput,
  context: ToolContext,
): Promise<ToolResult<string>> {
  const turns = await turnsOf(input, context.media);
  const language = languageRule('their latest message that has any', context.language);
  const reply = await context.models.text.write(
    {
      tier: turns.some((turn) => turn.image) ? 'capable' : 'quick',
      instructions: [role, FORMAT_RULE, language, dateRule(context.now())].join('\n\n'),
      turns,
      maxOutputTokens: LIMITS.answerTokens,
      onText: context.progress.text,
    },
    context,
  );
  return { output: requireText(reply), cutOff: reply.finish === 'length' };
}

async function turnsOf({ messages }: ChatInput, media: JobMedia): Promise<Turn[]> {
  const photosLeft = photosInContext(messages);
  const turns: Turn[] = [];
  for (const { role, text, uploadId } of messagesInContext(messages).toReversed()) {
    const photo = uploadId && photosLeft.pop();
    if (photo) turns.push({ role, text, image: await media.readPhoto(photo) });
    else turns.push({ role, text: text || '(An earlier photo, which you can no longer see.)' });
  }
  return turns.reverse();
}
