import type { ToolInputs } from '@multitool/contract';
import type { ToolHandler } from '../tool-handler.ts';

export interface Inputs {
  image: ToolInputs['image'];
  edit: ToolInputs['edit'];
  animate: ToolInputs['animate'];
  music: ToolInputs['music'];
}

export const imageHandler: ToolHandler<'image', Inputs['image']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};

export const editHandler: ToolHandler<'edit', Inputs['edit']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};

export const animateHandler: ToolHandler<'animate', Inputs['animate']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};

export const musicHandler: ToolHandler<'music', Inputs['music']> = {
  follow: 'poll',
  serverInput: ({ input }) => input,
  save: () => Promise.reject(new Error('UNBUILT')),
};
