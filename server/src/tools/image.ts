import { requireMedia } from './replies.ts';
import type { ToolFunction } from './tool.ts';

export const image: ToolFunction<'image'> = async (input, context) => {
  context.progress.stage('generating');
  const picture = requireMedia(await context.models.image.draw(input, context));
  return { output: await context.media.saveOutput('out', picture.bytes) };
};
