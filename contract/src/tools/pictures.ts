import * as z from 'zod';
import { LIMITS } from '../limits.ts';
import { userText } from '../text.ts';
import { UploadId } from '../uploads.ts';

const Prompt = userText(LIMITS.promptCharacters);

export const AspectRatio = z.enum(['1:1', '3:4', '16:9']);
export type AspectRatio = z.infer<typeof AspectRatio>;

export const ImageInput = z.object({ prompt: Prompt.min(1), aspectRatio: AspectRatio });
export type ImageInput = z.infer<typeof ImageInput>;

export const EditInput = z.object({ uploadId: UploadId, prompt: Prompt.min(1) });
export type EditInput = z.infer<typeof EditInput>;

export const AnimateInput = z.object({ uploadId: UploadId, prompt: Prompt.optional() });
export type AnimateInput = z.infer<typeof AnimateInput>;

export const MUSIC_SECONDS = [15, 30] as const;

export const MusicInput = z.object({ prompt: Prompt.min(1), seconds: z.literal(MUSIC_SECONDS) });
export type MusicInput = z.infer<typeof MusicInput>;
