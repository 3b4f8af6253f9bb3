import type { JobTool } from '@multitool/contract';
import type { ToolHandler } from './tool-handler.ts';
import { chatHandler, type Question } from './tools/chat.ts';
import * as pictures from './tools/pictures.ts';
import * as speech from './tools/speech.ts';
import * as writing from './tools/writing.ts';

/** What the phone stores to start each tool. */
export interface LocalInputs extends pictures.Inputs, writing.Inputs, speech.Inputs {
  chat: Question;
  study: Question;
  solve: Question;
}

export const HANDLERS: { [Name in JobTool]: ToolHandler<Name, LocalInputs[Name]> } = {
  chat: chatHandler,
  study: chatHandler,
  solve: chatHandler,
  image: pictures.imageHandler,
  edit: pictures.editHandler,
  animate: pictures.animateHandler,
  music: pictures.musicHandler,
  research: writing.researchHandler,
  slides: writing.slidesHandler,
  document: writing.documentHandler,
  tts: speech.ttsHandler,
  transcribe: speech.transcribeHandler,
};
