import type { ToolFunction } from './tool.ts';

export const music: ToolFunction<'music'> = () => Promise.reject(new Error('UNBUILT'));
