import type { JobTool } from '@multitool/contract';
import { animate } from './animate.ts';
import { chat, study } from './chat.ts';
import { document } from './document.ts';
import { edit } from './edit.ts';
import { image } from './image.ts';
import { music } from './music.ts';
import { readAloud } from './read-aloud.ts';
import { research } from './research.ts';
import { slides } from './slides.ts';
import { solve } from './solve.ts';
import type { ToolFunction } from './tool.ts';
import { transcribe } from './transcribe.ts';

interface ToolEntry<Name extends JobTool> {
  run: ToolFunction<Name>;
  timeoutMs: number;
  /**
   * `inline` runs at once in the process that accepted the job, and `queued` on any worker.
   * `resumable` is queued, and is taken up again if its worker dies.
   */
  mode: 'inline' | 'queued' | 'resumable';
}

const ONE_MINUTE = 60_000;
const TEN_MINUTES = 600_000;

export const TOOLS: { [Name in JobTool]: ToolEntry<Name> } = {
  chat: { run: chat, timeoutMs: ONE_MINUTE, mode: 'inline' },
  study: { run: study, timeoutMs: ONE_MINUTE, mode: 'inline' },
  solve: { run: solve, timeoutMs: ONE_MINUTE, mode: 'inline' },
  tts: { run: readAloud, timeoutMs: TEN_MINUTES, mode: 'inline' },
  image: { run: image, timeoutMs: TEN_MINUTES, mode: 'queued' },
  edit: { run: edit, timeoutMs: TEN_MINUTES, mode: 'queued' },
  music: { run: music, timeoutMs: TEN_MINUTES, mode: 'queued' },
  research: { run: research, timeoutMs: TEN_MINUTES, mode: 'queued' },
  slides: { run: slides, timeoutMs: TEN_MINUTES, mode: 'queued' },
  document: { run: document, timeoutMs: TEN_MINUTES, mode: 'queued' },
  transcribe: { run: transcribe, timeoutMs: TEN_MINUTES, mode: 'queued' },
  animate: { run: animate, timeoutMs: TEN_MINUTES, mode: 'resumable' },
};
