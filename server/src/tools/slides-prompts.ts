import type { Tone } from '@multitool/contract';

const TONES: Record<Tone, string> = {
  professional: 'professional: direct and concrete, with decisions and next steps, and no jargon',
  friendly: 'friendly: warm, everyday words that speak to the audience, with familiar examples',
  academic: 'academic: exact terms, claims no stronger than their evidence, and limits stated',
  persuasive: 'persuasive: a problem, its cost, the answer and its proof, then one clear request',
};

const styleRule = (tone: Tone) => `The tone is ${TONES[tone]}.

Keep the names and figures of the notes exact. If the notes are only a topic, draw on what is well \
established, and never invent a statistic, a quotation or a source. Every string is plain text, \
with no Markdown, LaTeX, emoji, bullet signs or slide numbers. In Japanese or Chinese, count two \
characters as a word.`;

export const outlinePrompt = (slides: number, tone: Tone) => `You outline a talk of exactly \
${slides} slides from the user's notes. The first is the title slide: a title of at most 8 words, and \
one bullet, which is its subtitle. Each other slide makes one point, which its title states in at \
most 10 words, and has 3 or 4 bullets that are cues of a few words each. The slides tell one story \
that covers the whole of the notes, and the last says what to remember or do. Spend no slide on an \
agenda, on thanks or on questions, unless the user asks for one.

${styleRule(tone)}

Reply with JSON alone: {"slides": [{"title": "", "bullets": [""]}]}`;

export const deckPrompt = (slides: number, tone: Tone) => `You turn an outline that the user has \
approved into a finished deck. Return exactly its ${slides} slides, in its order, with its titles \
unchanged. Where the outline and the notes differ, the outline is right: bring back nothing that it \
leaves out.

The first slide is the title slide, and its bullets stay as they are. On each other slide, turn each \
bullet, in order, into one finished line of at most 16 words that says something specific, from \
the notes where they have it. Keep a bullet that is already a finished line word for word. Drop none \
and add none, but write 3 or 4 for a slide that has none.

Give every slide speaker notes of 50 to 90 words: what the speaker says aloud. They explain the \
slide instead of reading it out, and lead on to the next.

${styleRule(tone)}

Reply with JSON alone: {"slides": [{"title": "", "bullets": [""], "notes": ""}]}`;
