import * as z from 'zod';
import { LocaleTag } from './languages.ts';
import { LiveTool } from './live.ts';
import { ChatInput, SolveInput } from './tools/chat.ts';
import { AnimateInput, EditInput, ImageInput, MusicInput } from './tools/pictures.ts';
import { ReadAloudInput, ReadAloudOutput, TranscribeInput, Transcript } from './tools/speech.ts';
import {
  Deck,
  DocumentInput,
  ResearchInput,
  ResearchReport,
  SlidesInput,
} from './tools/writing.ts';
import { MediaPath } from './uploads.ts';

function request<Name extends string, Input extends z.ZodType>(tool: Name, input: Input) {
  // `locale` is the app's language, for a prompt that shows none of its own.
  return z.object({ tool: z.literal(tool), input, locale: LocaleTag.optional() });
}

export const JobRequest = z.discriminatedUnion('tool', [
  request('chat', ChatInput),
  request('study', ChatInput),
  request('solve', SolveInput),
  request('image', ImageInput),
  request('edit', EditInput),
  request('animate', AnimateInput),
  request('music', MusicInput),
  request('research', ResearchInput),
  request('slides', SlidesInput),
  request('document', DocumentInput),
  request('tts', ReadAloudInput),
  request('transcribe', TranscribeInput),
]);
export type JobRequest = z.infer<typeof JobRequest>;

export type JobTool = JobRequest['tool'];
export type ToolInputs = { [Request in JobRequest as Request['tool']]: Request['input'] };

const Markdown = z.string();

export const ToolOutputs = z.object({
  chat: Markdown,
  study: Markdown,
  solve: Markdown,
  image: MediaPath,
  edit: MediaPath,
  animate: MediaPath,
  music: MediaPath,
  research: ResearchReport,
  slides: Deck,
  document: Markdown,
  tts: ReadAloudOutput,
  transcribe: Transcript,
} satisfies Record<JobTool, z.ZodType>);
export type ToolOutputs = z.infer<typeof ToolOutputs>;

export const Tool = z.enum([...ToolOutputs.keyof().options, ...LiveTool.options]);
export type Tool = z.infer<typeof Tool>;
