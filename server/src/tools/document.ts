import type { ToolFunction } from './tool.ts';

export const document: ToolFunction<'document'> = () => Promise.reject(new Error('UNBUILT'));
