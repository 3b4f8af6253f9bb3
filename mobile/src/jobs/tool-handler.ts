import type { JobTool, MediaPath, ToolInputs, ToolOutputs } from '@multitool/contract';
import type { Sql } from '../storage/database.ts';
import type { KeptValues } from '../storage/kept-values.ts';
import type { Storage } from '../storage/storage.ts';

export interface StartedJob<Input> {
  id: string;
  itemId: string;
  tool: JobTool;
  input: Input;
}

interface Sending {
  /** Sends a file unless the server has it, and gives its upload id. */
  upload: (path: string) => Promise<string>;
  read: Storage['read'];
}

/** What the tracker needs to know of a tool. `Input` names files by their paths on the phone. */
export type ToolHandler<Name extends JobTool, Input> = Handler<
  Input,
  ToolInputs[Name],
  ToolOutputs[Name]
>;

interface Handler<Input, ServerInput, Output> {
  follow: 'stream' | 'poll';
  /** Points the input at copies of its files, which `keep` makes in the item's own folder. */
  keepFiles?: (input: Input, keep: (path: string) => Promise<string>) => Promise<Input>;
  /** For a tool that is in History from the moment that it starts. */
  started?: (sql: Sql, job: StartedJob<Input>) => Promise<void>;
  serverInput: (job: StartedJob<Input>, sending: Sending) => ServerInput | Promise<ServerInput>;
  /** The files to download before `save`. Each is then at `outputFile(job, path)`. */
  mediaOf?: (output: Output) => MediaPath[];
  /** For an output that changes a draft. It runs before `save`, and again after a crash. */
  updateDraft?: (values: KeptValues, job: StartedJob<Input>, output: Output) => Promise<void>;
  /** Writes an output, whole or partial, to History, in the transaction that ends the job. */
  save: (sql: Sql, job: StartedJob<Input>, output: Output) => Promise<void>;
}
