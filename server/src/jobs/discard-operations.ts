import type { Services } from '../services.ts';

/** Deletes the photo, the prompt and the video that the provider holds for each ended Animate job. */
export async function discardEndedOperations({ db, models }: Services): Promise<void> {
  const ended = await db
    .selectFrom('jobs')
    .select(['id', 'operationId'])
    .where('operationId', 'is not', null)
    .where('finishedAt', 'is not', null)
    .$narrowType<{ operationId: string }>()
    .execute();

  await Promise.all(
    ended.map(async ({ id, operationId }) => {
      await models.video.discard(operationId);
      await db.updateTable('jobs').set({ operationId: null }).where('id', '=', id).execute();
    }),
  );
}
