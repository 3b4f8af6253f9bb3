import type { ToolFunction } from './tool.ts';

export const research: ToolFunction<'research'> = () => Promise.reject(new Error('UNBUILT'));
