import type { ToolFunction } from './tool.ts';

export const solve: ToolFunction<'solve'> = () => Promise.reject(new Error('UNBUILT'));
