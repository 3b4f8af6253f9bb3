import type { ToolFunction } from './tool.ts';

export const readAloud: ToolFunction<'tts'> = () => Promise.reject(new Error('UNBUILT'));
