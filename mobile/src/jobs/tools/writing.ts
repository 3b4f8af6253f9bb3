import type { Deck, ToolInputs } from '@multitool/contract';
import { plainText, titleOf } from '@multitool/contract/markdown';
import type { Sql } from '../../storage/database.ts';
import { getItem, saveItem, setSearchText, type Item } from '../../storage/items.ts';
import type { ToolHandler } from '../tool-handler.ts';
import { markdownOf, sectionsOf, type DocumentSection } from './document-sections.ts';
import { OUTLINE_DRAFT } from './outline-draft.ts';

export type Inputs = Pick<ToolInputs, 'research' | 'slides' | 'document'>;

export type ItemKey = Pick<Item, 'id' | 'jobId'>;

/** Enough of a text for its title and its line in History. */
const OPENING_LENGTH = 1000;

export const researchHandler: ToolHandler<'research', Inputs['research']> = {
  follow: 'stream',
  serverInput: ({ input }) => input,
  async save(sql, { id: jobId, itemId: id, input }, { text }) {
    const words = plainText(text);
    const title = titleOf(text) ?? input.topic;
    const preview = words.startsWith(`${title}\n`) ? words.slice(title.length) : words;
    await saveItem(sql, { id, jobId, tool: 'research', title, preview });
    await setSearchText(sql, id, 'report', `${input.topic}\n${words}`);
  },
};

export const slidesHandler: ToolHandler<'slides', Inputs['slides']> = {
  follow: 'stream',
  serverInput: ({ input }) => input,
  // There is one outline at a time, so an earlier one leaves Home.
  async started(sql, { id }) {
    await sql`
      UPDATE jobs SET seenAt = ${new Date().toISOString()}
      WHERE seenAt IS NULL AND screen IS NOT NULL
        AND tool = 'slides' AND input ->> 'step' = 'outline' AND id != ${id}`;
  },
  async updateDraft(values, { id, input }, { slides }) {
    if (values.get(OUTLINE_DRAFT).jobId !== id) return;
    const outline =
      input.step === 'outline' ? slides.map(({ title, bullets }) => ({ title, bullets })) : null;
    await values.set(OUTLINE_DRAFT, { outline, jobId: id });
  },
  async save(sql, { id: jobId, itemId: id, input }, deck) {
    if (input.step === 'deck') await saveDeck(sql, { id, jobId }, deck);
  },
};

export const documentHandler: ToolHandler<'document', Inputs['document']> = {
  follow: 'stream',
  serverInput: ({ input }) => input,
  save: (sql, { id: jobId, itemId: id }, text) =>
    saveDocument(sql, { id, jobId }, sectionsOf(text)),
};

export function wordsOfDeck({ slides }: Deck): string {
  return slides
    .map(({ title, bullets, notes }) => [title, ...bullets, notes].filter(Boolean).join('\n'))
    .join('\n\n');
}

export async function saveDeck(sql: Sql, { id, jobId }: ItemKey, deck: Deck): Promise<void> {
  const [title = '', ...others] = deck.slides.map((slide) => slide.title);
  const preview = others.filter(Boolean).join(' · ');
  await saveItem(sql, { id, jobId, tool: 'slides', title, preview, content: deck });
  await setSearchText(sql, id, 'deck', wordsOfDeck(deck));
}

export async function saveDocument(
  sql: Sql,
  { id, jobId }: ItemKey,
  sections: DocumentSection[],
): Promise<void> {
  const before = (await getItem<DocumentSection[]>(sql, id))?.content ?? [];
  // The first line is the title, or a letter's subject.
  const [title = '', ...rest] = plainText(markdownOf(sections).slice(0, OPENING_LENGTH)).split(
    '\n',
  );
  const preview = rest.join(' ');
  await saveItem(sql, { id, jobId, tool: 'document', title, preview, content: sections });

  for (const [index, section] of sections.entries()) {
    const old = before[index];
    if (section.heading === old?.heading && section.body === old.body) continue;
    await setSearchText(sql, id, String(index), plainText(markdownOf([section])));
  }
}
