import type { ToolInputs } from '@multitool/contract';
import type { ToolHandler } from '../tool-handler.ts';

export interface Inputs {
  tts: ToolInputs['tts'];
  transcribe: ToolInputs['transcribe'];
}

export const ttsHandler: ToolHandler<'tts', Inputs['tts']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};

export const transcribeHandler: ToolHandler<'transcribe', Inputs['transcribe']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};
