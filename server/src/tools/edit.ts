import { LETTERING_RULE } from './prompt-rules.ts';
import { requireMedia } from './replies.ts';
import type { ToolFunction } from './tool.ts';

const EDIT_RULE = `Edit this photo as described below. Keep the framing, and keep whatever the \
description does not touch exactly where it is. People stay recognisably themselves, also in a new \
style. ${LETTERING_RULE}`;

export const edit: ToolFunction<'edit'> = async ({ uploadId, prompt }, context) => {
  const { framePhoto } = await import('./photo-frame.ts');
  const { unframe, ...framed } = await framePhoto(await context.media.readPhoto(uploadId));

  context.progress.stage('generating');
  const request = { ...framed, prompt: `${EDIT_RULE}\n\n${prompt}` };
  const picture = requireMedia(await context.models.image.draw(request, context));

  context.progress.stage('saving');
  return { output: await context.media.saveOutput('out', await unframe(picture.bytes)) };
};
