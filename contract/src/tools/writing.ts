import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { userText } from '../text.ts';

const Notes = userText(LIMITS.notesCharacters).min(1);

export const ResearchDepth = z.enum(['standard', 'deep']);
export type ResearchDepth = z.infer<typeof ResearchDepth>;

export const ResearchInput = z.object({
  topic: userText(LIMITS.topicCharacters).min(1),
  depth: ResearchDepth,
});
export type ResearchInput = z.infer<typeof ResearchInput>;

export const Citation = z.object({ index: z.int(), title: z.string(), url: z.string() });
export type Citation = z.infer<typeof Citation>;

export const ResearchReport = z.object({
  /** Markdown, with marks such as `[1]` beside the sentences that a source supports. */
  text: z.string(),
  citations: z.array(Citation),
  /** The provider's search suggestions as HTML, which its terms require us to show. */
  searchSuggestions: z.array(z.string()),
});
export type ResearchReport = z.infer<typeof ResearchReport>;

export const DOCUMENT_WORDS = { min: 500, max: 5000 } as const;

/** Japanese and Chinese have no spaces, and by custom this many of their characters make a word. */
export const CHARACTERS_PER_WORD = 2;

// Thai has no spaces either, and its words are about twice as long.
const WORD = /[\u3041-\u9FFF]{1,2}|[\u0E01-\u0E5B]{1,4}|[\p{L}\p{N}][^\s\u3001-\u9FFF]*/gu;

/** A document's length, in any script. Markdown's signs are not words. */
export function wordCount(text: string): number {
  return text.match(WORD)?.length ?? 0;
}

export const DocumentType = z.enum(['essay', 'report', 'letter']);
export type DocumentType = z.infer<typeof DocumentType>;

export const DocumentInput = z.object({
  type: DocumentType,
  words: z.int().min(DOCUMENT_WORDS.min).max(DOCUMENT_WORDS.max),
  notes: Notes,
});
export type DocumentInput = z.infer<typeof DocumentInput>;

export const SLIDE_COUNT = { min: 3, max: 20 } as const;
export const SLIDE_LIMITS = { titleCharacters: 200, bullets: 12, bulletCharacters: 300 } as const;

export const Tone = z.enum(['professional', 'friendly', 'academic', 'persuasive']);
export type Tone = z.infer<typeof Tone>;

export const OutlineSlide = z.object({
  title: userText(SLIDE_LIMITS.titleCharacters).min(1),
  bullets: z.array(userText(SLIDE_LIMITS.bulletCharacters)).max(SLIDE_LIMITS.bullets),
});
export type OutlineSlide = z.infer<typeof OutlineSlide>;

/** The outline is free. The deck, made from the outline as the user left it, is paid for. */
export const SlidesInput = z.discriminatedUnion('step', [
  z.object({
    step: z.literal('outline'),
    notes: Notes,
    tone: Tone,
    slideCount: z.int().min(SLIDE_COUNT.min).max(SLIDE_COUNT.max),
  }),
  z.object({
    step: z.literal('deck'),
    notes: Notes,
    tone: Tone,
    outline: z.array(OutlineSlide).min(SLIDE_COUNT.min).max(SLIDE_COUNT.max),
  }),
]);
export type SlidesInput = z.infer<typeof SlidesInput>;

export const Slide = z.object({
  order: z.int(),
  title: z.string(),
  bullets: z.array(z.string()),
  notes: z.string(),
});
export type Slide = z.infer<typeof Slide>;

/** Plain text throughout. The first slide is the title slide, and its bullets are the subtitle. */
export const Deck = z.object({ slides: z.array(Slide) });
export type Deck = z.infer<typeof Deck>;
