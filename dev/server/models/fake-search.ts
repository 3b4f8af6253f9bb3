import type { SearchModel, SearchReply, Support } from '../../../server/src/models/search-model.ts';
import { obeyMarks } from './marks.ts';
import type { Pace } from './pace.ts';
import { lineAt, linesFrom, proseFor, type Prose } from './sample-prose.ts';

const STEP_MS = 1200;
const SITES = ['example.org', 'example.com', 'example.net'];
const NOTHING_FOUND = { text: '', sources: [], supports: [], searches: 0 };

/** What Research sends at its steps, each of which adds a field. */
interface Material {
  question?: string;
  findings?: string[];
  review?: string;
}

export function fakeSearch(pace: Pace): SearchModel {
  return {
    async answer({ prompt }, { signal, reportUsage }) {
      const material = JSON.parse(prompt) as Material;
      // At the search alone, so that a slow report waits once and not at every step.
      const finish = material.question ? await obeyMarks(prompt, signal) : 'stop';
      if (finish === 'blocked') return { ...NOTHING_FOUND, finish };

      await pace(STEP_MS, signal);
      const reply = { ...NOTHING_FOUND, finish, ...sampleStep(material, proseFor(prompt)) };
      reportUsage({ model: 'sample', inputTokens: 0, outputTokens: 0, searches: reply.searches });
      return reply;
    },
  };
}

function sampleStep({ question, findings, review }: Material, prose: Prose): Partial<SearchReply> {
  if (question) return sampleFindings(Math.max(0, prose.headings.indexOf(question)), prose);
  if (!findings) return { text: prose.headings.slice(0, 4).join('\n') };
  if (!review) return { text: prose.notice };

  const sections = findings.map(
    (found, index) => `## ${lineAt(prose.headings, index)}\n\n${found}`,
  );
  return { text: [`# ${prose.title}`, prose.notice, ...sections].join('\n\n') };
}

function sampleFindings(question: number, prose: Prose): Partial<SearchReply> {
  const first = question * SITES.length;
  const supports: Support[] = [];
  let text = '';
  for (const [index, sentence] of linesFrom(prose.sentences, first, SITES.length).entries()) {
    const source = {
      title: `${prose.source}: ${lineAt(prose.headings, first + index)}`,
      url: `https://${lineAt(SITES, index)}/sample/${first + index + 1}`,
    };
    text = `${text} ${sentence}`.trimStart();
    supports.push({ end: text.length, sources: [source] });
  }
  const sources = supports.flatMap((support) => support.sources);
  const suggestions = sampleSuggestion(lineAt(prose.headings, question));
  return { text, supports, sources, suggestions, searches: 1 };
}

function sampleSuggestion(query: string): string {
  return `<style>
.sample { padding: 8px 12px; border-radius: 8px; background: #8882; font: 14px/20px sans-serif; white-space: nowrap; }
.sample a { display: inline-block; padding: 5px 16px; border: 1px solid #8886; border-radius: 16px; color: #555; text-decoration: none; }
@media (prefers-color-scheme: dark) { .sample a { color: #eee; } }
</style>
<div class="sample"><a href="https://example.org/search?q=${encodeURIComponent(query)}">${query}</a></div>`;
}
