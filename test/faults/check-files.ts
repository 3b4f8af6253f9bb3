import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { SWEEPS } from '../../server/src/sweeps.ts';
import { MediaSettings } from '../../server/src/media/media-settings.ts';
import { openMedia } from '../../server/src/media/open-media.ts';
import { testClock } from '../support/clock.ts';
import { filesOnDisk } from '../support/stored-files.ts';

const notIn = (these, those) => [...new Set(these).difference(new Set(those))];

/** Runs the server's own sweeps two hours on, and again a month on, and looks at what they leave. */
export async function checkFiles(db, storage, journal) {
  const media = await openMedia(MediaSettings.parse({ MEDIA_DIR: storage.mediaDir }));
  const clock = testClock(Date.now());
  async function sweepAfter(duration) {
    clock.advance(duration);
    for (const name of ['outputs', 'media']) await SWEEPS[name].run({ db, media, now: clock.now });
    return db.selectFrom('files').selectAll().execute();
  }

  // Arriving files go by the disk's clock.
  for (const name of await readdir(media.incomingFolder)) {
    await utimes(join(media.incomingFolder, name), 0, 0);
  }
  const rows = await sweepAfter({ hours: 2 });
  const onDisk = await filesOnDisk(storage);
  const keptIds = rows.filter(({ kept }) => kept).map(({ id }) => id);
  const outputs = rows.filter(({ jobId }) => jobId).map((row) => `/media/${row.jobId}/${row.name}`);
  const results = journal.all('seen').flatMap(({ paths }) => paths);
  const jobsWith = (column) => db.selectFrom('jobs').select('id').where(column, 'is not', null);

  return {
    'no file is orphaned': [...notIn(onDisk, keptIds), ...notIn(outputs, results)],
    "no result's file is swept early": [...notIn(keptIds, onDisk), ...notIn(results, outputs)],
    'no input outlives its job': await jobsWith('input').execute(),
    'no content is left after 30 days': [
      ...(await sweepAfter({ days: 30 })),
      ...(await filesOnDisk(storage)),
      ...(await jobsWith('output').execute()),
    ],
  };
}
