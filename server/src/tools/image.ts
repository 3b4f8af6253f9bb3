import type { ToolFunction } from './tool.ts';

export const image: ToolFunction<'image'> = () => Promise.reject(new Error('UNBUILT'));
