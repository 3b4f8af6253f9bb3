import type { ToolInputs } from '@multitool/contract';
import type { ToolHandler } from '../tool-handler.ts';

export interface Inputs {
  research: ToolInputs['research'];
  slides: ToolInputs['slides'];
  document: ToolInputs['document'];
}

export const researchHandler: ToolHandler<'research', Inputs['research']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};

export const slidesHandler: ToolHandler<'slides', Inputs['slides']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};

export const documentHandler: ToolHandler<'document', Inputs['document']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};
