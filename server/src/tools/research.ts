import type { Citation, ResearchDepth } from '@multitool/contract';
import { AppError } from '../errors.ts';
import type { SearchReply } from '../models/search-model.ts';
import { numberIn, withMarks } from './citations.ts';
import { writingInstructions } from './prompt-rules.ts';
import { requireText } from './replies.ts';
import { planPrompt, READ_PROMPT, reportPrompt, SEARCH_PROMPT } from './research-prompts.ts';
import type { ToolContext, ToolFunction } from './tool.ts';

const DEEP_QUESTIONS = 4;

/** What the questions leave unused goes to the writer, to fill gaps. */
const SEARCH_BUDGETS: Record<ResearchDepth, { inAll: number; forEachQuestion: number }> = {
  standard: { inAll: 4, forEachQuestion: 3 },
  deep: { inAll: 10, forEachQuestion: 2 },
};

const STEP_TOKENS = 4000;
const REPORT_TOKENS = 12_000;

export const research: ToolFunction<'research'> = async ({ topic, depth }, context) => {
  const budget = SEARCH_BUDGETS[depth];
  const questions = depth === 'deep' ? await planQuestions(topic, context) : [topic];

  context.progress.stage('searching');
  const found = await mostOf(
    questions.map((question) =>
      ask(SEARCH_PROMPT, { topic, question }, context, { maxSearches: budget.forEachQuestion }),
    ),
  );
  const { findings, sources } = findingsOf(found);

  context.progress.stage('reading');
  const review = await ask(READ_PROMPT, { topic, findings }, context);

  context.progress.stage('writing');
  const searched = found.reduce((sum, { searches }) => sum + searches, 0);
  const report = await ask(reportPrompt(depth), { topic, findings, review: review.text }, context, {
    maxSearches: Math.max(0, budget.inAll - searched),
    maxOutputTokens: REPORT_TOKENS,
  });

  const suggestions = [...found, report].flatMap((reply) => reply.suggestions ?? []);
  return {
    output: { ...cited(report, sources), searchSuggestions: [...new Set(suggestions)] },
    cutOff: report.finish === 'length',
  };
};

async function ask(
  task: string,
  material: object,
  context: ToolContext,
  { maxSearches = 0, maxOutputTokens = STEP_TOKENS } = {},
): Promise<SearchReply> {
  const instructions = writingInstructions(task, 'the topic', context);
  const prompt = JSON.stringify(material);
  const request = { instructions, prompt, maxSearches, maxOutputTokens };
  const reply = await context.models.search.answer(request, context);
  return { ...reply, text: requireText(reply) };
}

async function planQuestions(topic: string, context: ToolContext): Promise<string[]> {
  context.progress.stage('planning');
  const { text } = await ask(planPrompt(DEEP_QUESTIONS), { topic }, context);
  // From the end, because a model that adds a line of its own puts it first.
  return text
    .split('\n')
    .filter((line) => line.trim() !== '')
    .slice(-DEEP_QUESTIONS);
}

/** A report can do without one search of several, unless that one was refused. */
async function mostOf(searches: Promise<SearchReply>[]): Promise<SearchReply[]> {
  const replies: SearchReply[] = [];
  const errors: unknown[] = [];
  for (const search of await Promise.allSettled(searches)) {
    if (search.status === 'fulfilled') replies.push(search.value);
    else errors.push(search.reason);
  }
  const refusal = errors.find((error) => error instanceof AppError && error.code === 'refused');
  if (refusal !== undefined || errors.length >= replies.length) throw refusal ?? errors[0];
  return replies;
}

/** What the searches found, marked by one list of sources. */
function findingsOf(found: SearchReply[]): { findings: string[]; sources: Citation[] } {
  if (!found.some((reply) => reply.sources.some(Boolean))) throw noSource();
  const sources: Citation[] = [];
  // Where the provider says what supports what, the model's own marks are only guesses.
  const findings = found.map((reply) =>
    withMarks(reply, reply.supports.length > 0 ? [] : reply.sources, sources),
  );
  return { findings, sources };
}

/** The report as it was written, with its sources numbered in the order that it cites them. */
function cited(report: SearchReply, sourcesOfFindings: Citation[]) {
  const citations: Citation[] = [];
  const text = withMarks(report, sourcesOfFindings, citations);
  for (const source of report.sources) if (source) numberIn(citations, source);
  if (citations.length === 0) throw noSource();
  return { text, citations };
}

function noSource(): AppError {
  return new AppError('failed', 'The research has no source');
}
