import { requireMedia } from './replies.ts';
import type { ToolFunction } from './tool.ts';

const WHOLE_CLIP_SECONDS = 30;

export const music: ToolFunction<'music'> = async ({ prompt, seconds }, context) => {
  context.progress.stage('generating');
  const { bytes } = requireMedia(await context.models.music.compose(prompt, context));

  context.progress.stage('saving');
  const { trimClip } = await import('./trim-clip.ts');
  const clip = seconds < WHOLE_CLIP_SECONDS ? await trimClip(bytes, seconds) : bytes;
  return { output: await context.media.saveOutput('out', clip) };
};
