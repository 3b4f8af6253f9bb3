import type {
  JobTool,
  Language,
  MediaPath,
  Stage,
  ToolInputs,
  ToolOutputs,
} from '@multitool/contract';
import type { JobMedia } from '../media/job-media.ts';
import type { ModelCall } from '../models/model-call.ts';
import type { ModelService } from '../models/model-service.ts';

/** How a tool shows its work. Text and parts are output, so a cancel after them keeps the charge. */
export interface Progress {
  stage: (stage: Stage) => void;
  text: (addition: string) => void;
  part: (path: MediaPath) => void;
}

/** Work that runs at the provider, and so outlives the process that started it. */
export interface Operation {
  /** The id, if an earlier attempt at this job started the work. */
  recall: () => Promise<string | undefined>;
  remember: (id: string) => Promise<void>;
}

export interface ToolContext extends ModelCall {
  models: ModelService;
  media: JobMedia;
  progress: Progress;
  operation: Operation;
  /** The app's language, for a prompt that shows none of its own. */
  language: Language;
  now: () => Date;
}

export interface ToolResult<Output> {
  output: Output;
  cutOff?: boolean;
}

/** A tool returns its output or throws, and whatever it throws is refunded. */
export type ToolFunction<Name extends JobTool> = (
  input: ToolInputs[Name],
  context: ToolContext,
) => Promise<ToolResult<ToolOutputs[Name]>>;
