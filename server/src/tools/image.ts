import { LETTERING_RULE } from './prompt-rules.ts';
import { requireMedia } from './replies.ts';
import type { ToolFunction } from './tool.ts';

// Given only a word or a question, the model may answer it and draw nothing.
const IMAGE_RULE = `Create one picture from the description below. ${LETTERING_RULE}`;

export const image: ToolFunction<'image'> = async ({ prompt, aspectRatio }, context) => {
  context.progress.stage('generating');
  const request = { prompt: `${IMAGE_RULE}\n\n${prompt}`, aspectRatio };
  const picture = requireMedia(await context.models.image.draw(request, context));
  return { output: await context.media.saveOutput('out', picture.bytes) };
};
