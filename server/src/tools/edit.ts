import type { ToolFunction } from './tool.ts';

export const edit: ToolFunction<'edit'> = () => Promise.reject(new Error('UNBUILT'));
