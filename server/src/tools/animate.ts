import type { AnimateInput } from '@multitool/contract';
import { requireMedia } from './replies.ts';
import type { ToolContext, ToolFunction } from './tool.ts';

const SECONDS = 5;
const START_TIMEOUT_MS = 120_000;

const ANIMATE_RULE = `Make one continuous shot, with this photo as its first frame. Keep its style, \
and its people and things as they look. Add no captions, and no speech unless it is asked for below.`;
const DEFAULT_MOTION = 'Bring the scene to life with gentle, natural movement.';

/** What the provider holds is deleted by a sweep, once the job has ended and cannot be resumed. */
export const animate: ToolFunction<'animate'> = async (input, context) => {
  const { models, media, operation, progress } = context;
  progress.stage('generating');
  const operationId = (await operation.recall()) ?? (await buyVideo(input, context));
  await operation.remember(operationId);
  const video = requireMedia(await models.video.collect(operationId, context));
  progress.stage('saving');
  return { output: await media.saveOutput('out', video.bytes) };
};

async function buyVideo({ uploadId, prompt = '' }: AnimateInput, context: ToolContext) {
  const photo = await context.media.readPhoto(uploadId);
  context.signal.throwIfAborted();
  return context.models.video.start(
    {
      photo,
      prompt: `${ANIMATE_RULE}\n\n${prompt || DEFAULT_MOTION}`,
      aspectRatio: photo.height > photo.width ? '9:16' : '16:9',
      seconds: SECONDS,
    },
    // Not the job's signal: breaking off would leave an operation whose id we never learned.
    AbortSignal.timeout(START_TIMEOUT_MS),
  );
}
