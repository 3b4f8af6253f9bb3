import { expect, test } from 'vitest';
import { S3Settings } from '../../server/src/media/media-settings.ts';
import { jpeg, silence } from '../support/sample-files.ts';
import { scratchFolder } from '../support/scratch-folder.ts';
import { mediaOfJob } from '../support/stored-files.ts';
import { instanceBeside, serverForTest } from '../support/test-server.ts';

const env = S3Settings.parse(process.env);

/** Two servers with one database and one bucket, and no disk in common. */
async function twoMachines() {
  const one = await serverForTest({ env });
  const other = await instanceBeside({ ...one, mediaDir: await scratchFolder() }, { env });
  return { one, other, user: await one.newUser() };
}

test('a job on one machine reads what was uploaded to another', async () => {
  const { other, user } = await twoMachines();
  const bytes = await silence(1);

  const { id } = await user.upload(bytes);

  expect(await mediaOfJob(other, user).readRecording(id)).toMatchObject({ bytes });
});

test('one machine serves a range of what another saved', async () => {
  const { other, user } = await twoMachines();
  const bytes = await jpeg();
  const path = await mediaOfJob(other, user).saveOutput('out', bytes);

  const { body } = await user.request('GET', path, undefined, { range: 'bytes=10-19' });

  expect(body).toEqual(bytes.subarray(10, 20));
});

test("either machine's sweep takes an expired upload out of the bucket", async () => {
  const { one, other, user } = await twoMachines();
  const { id } = await user.upload(await jpeg());

  one.clock.advance({ hours: 24 });
  await other.sweep('media');

  await expect(one.services.media.store.read(id)).rejects.toMatchObject({ name: 'NoSuchKey' });
});
