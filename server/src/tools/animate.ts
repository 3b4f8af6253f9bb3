import type { ToolFunction } from './tool.ts';

export const animate: ToolFunction<'animate'> = () => Promise.reject(new Error('UNBUILT'));
