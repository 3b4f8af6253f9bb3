import { OutlineSlide, type Slide, type SlidesInput } from '@multitool/contract';
import * as z from 'zod';
import type { TextRequest } from '../models/text-model.ts';
import { writingInstructions } from './prompt-rules.ts';
import { deckPrompt, outlinePrompt } from './slides-prompts.ts';
import type { ToolContext, ToolFunction } from './tool.ts';
import { writeJson } from './write-json.ts';

type Step<Name> = Extract<SlidesInput, { step: Name }>;

const DECK_TOKENS = 16_000;

// A slide is plain text, and models slip into Markdown whatever they are told.
const Line = z
  .string()
  .trim()
  .overwrite((line) => line.replace(/^[-*•] +(?!\d)/, '').replace(/\B\*\*(\S.*?)\*\*\B/g, '$1'));
const WrittenOutline = z.object({ title: Line, bullets: z.array(Line) });
const WrittenSlide = WrittenOutline.extend({ notes: z.string().trim() });

// The limits are checked after the pipe, so that the provider gets a schema simple enough to take.
const CheckedOutline = WrittenOutline.pipe(OutlineSlide);
const CheckedSlide = WrittenSlide.pipe(OutlineSlide.extend({ notes: z.string().min(1) }));

export const slides: ToolFunction<'slides'> = async (input, context) => {
  const written =
    input.step === 'outline' ? writeOutline(input, context) : writeDeck(input, context);
  return { output: { slides: await written } };
};

async function writeOutline(
  { notes, tone, slideCount }: Step<'outline'>,
  context: ToolContext,
): Promise<Slide[]> {
  context.progress.stage('planning');
  const schema = z.object({ slides: z.array(CheckedOutline).length(slideCount) });
  const instructions = writingInstructions(outlinePrompt(slideCount, tone), 'the notes', context);
  const request = requestFor(instructions, { notes });
  const written = await writeJson(request, { name: 'outline', schema }, context);
  return written.slides.map((slide, order) => ({ ...slide, order, notes: '' }));
}

async function writeDeck(
  { notes, tone, outline }: Step<'deck'>,
  context: ToolContext,
): Promise<Slide[]> {
  context.progress.stage('writing');
  const keepsEveryPoint = (deck: OutlineSlide[]) =>
    outline.every((planned, order) => order === 0 || pointsOn(deck[order]) >= pointsOn(planned));
  const schema = z.object({
    slides: z.array(CheckedSlide).length(outline.length).refine(keepsEveryPoint),
  });
  const instructions = writingInstructions(
    deckPrompt(outline.length, tone),
    'the outline',
    context,
  );
  const request = requestFor(instructions, { notes, outline });
  const written = await writeJson(request, { name: 'deck', schema }, context);

  // The titles and the title slide are the user's, whatever the model made of them.
  return written.slides.map((slide, order) => {
    const { title, bullets } = outline[order] ?? slide;
    return { order, title, bullets: order === 0 ? bullets : slide.bullets, notes: slide.notes };
  });
}

function pointsOn(slide: OutlineSlide | undefined): number {
  return slide?.bullets.filter(Boolean).length ?? 0;
}

function requestFor(instructions: string, material: object): TextRequest {
  return {
    tier: 'capable',
    instructions,
    turns: [{ role: 'user', text: JSON.stringify(material) }],
    maxOutputTokens: DECK_TOKENS,
  };
}
