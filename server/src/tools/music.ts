import { AppError } from '../errors.ts';
import type { MediaPart } from '../models/model-call.ts';
import { requireMedia } from './replies.ts';
import type { ToolFunction } from './tool.ts';

const WHOLE_CLIP_SECONDS = 30;

export const music: ToolFunction<'music'> = async ({ prompt, seconds }, context) => {
  context.progress.stage('generating');
  const clip = requireMedia(await context.models.music.compose(prompt, context));

  context.progress.stage('saving');
  const { bytes } = seconds < WHOLE_CLIP_SECONDS ? await firstSeconds(clip, seconds) : clip;
  return { output: await context.media.saveOutput('out', bytes) };
};

async function firstSeconds(clip: MediaPart, seconds: number): Promise<MediaPart> {
  const { soundCutter } = await import('../media/sound-track.ts');
  try {
    const cut = await soundCutter(clip.bytes);
    return await cut({ start: 0, end: seconds });
  } catch {
    // The cutter's refusal would blame the user for the file.
    throw new AppError('failed', "The model's clip cannot be shortened");
  }
}
