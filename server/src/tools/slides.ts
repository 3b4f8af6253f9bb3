import type { ToolFunction } from './tool.ts';

export const slides: ToolFunction<'slides'> = () => Promise.reject(new Error('UNBUILT'));
