import { wordCount } from '@multitool/contract';
import type { TextReply, TextRequest, Turn } from '../models/text-model.ts';
import { sectionCount, wordsToAsk, type WrittenSection } from './document-length.ts';
import { documentPrompt, sectionPrompt } from './document-prompts.ts';
import { writingInstructions } from './prompt-rules.ts';
import { requireText } from './replies.ts';
import type { ToolContext, ToolFunction } from './tool.ts';

const PLAN_TOKENS = 4000;
const THINKING_TOKENS = 2000;
// Several times what English needs, since other scripts take more and a model may run over.
const TOKENS_PER_WORD = 6;

/** A model asked for a long text stops short, so it plans first and then writes a section a turn. */
export const document: ToolFunction<'document'> = async (input, context) => {
  const { progress } = context;
  const count = sectionCount(input.words);
  const instructions = writingInstructions(documentPrompt(input, count), 'the notes', context);
  const say = conversation(instructions, context);

  progress.stage('planning');
  await say(JSON.stringify({ notes: input.notes }), { maxOutputTokens: PLAN_TOKENS });

  progress.stage('writing');
  const sections: (WrittenSection & { text: string })[] = [];
  let cutOff = false;
  while (sections.length < count && !cutOff) {
    if (sections.length > 0) progress.text('\n\n');
    const askedWords = wordsToAsk(input.words, sections);
    const { text, finish } = await say(sectionPrompt(sections.length + 1, count, askedWords), {
      maxOutputTokens: THINKING_TOKENS + askedWords * TOKENS_PER_WORD,
      onText: progress.text,
    });
    sections.push({ text, askedWords, words: wordCount(text) });
    cutOff = finish === 'length';
  }
  return { output: sections.map(({ text }) => text).join('\n\n'), cutOff };
};

/** Each request begins with the whole of the last, which lets the provider cache long notes. */
function conversation(instructions: string, context: ToolContext) {
  let earlier: Turn[] = [];
  return async (
    text: string,
    options: Pick<TextRequest, 'maxOutputTokens' | 'onText'>,
  ): Promise<TextReply> => {
    const turns: Turn[] = [...earlier, { role: 'user', text }];
    const request: TextRequest = { ...options, tier: 'capable', instructions, turns };
    const reply = await context.models.text.write(request, context);
    earlier = [...turns, { role: 'assistant', text: requireText(reply) }];
    return reply;
  };
}
