import type { ToolFunction } from './tool.ts';

export const transcribe: ToolFunction<'transcribe'> = () => Promise.reject(new Error('UNBUILT'));
