import { expect, test } from 'vitest';
import { jpeg, silence } from '../../../test/support/sample-files.ts';
import { mediaOfJob } from '../../../test/support/stored-files.ts';
import { serverForFile } from '../../../test/support/test-server.ts';
import { requireUploads } from './uploads.ts';

const server = serverForFile();
const check = (user, id, kind = 'image') => requireUploads(server.services, user.id, [id], kind);

async function uploaded(bytes) {
  const user = await server.newUser();
  return { user, id: (await user.upload(await bytes)).id };
}

test("a job is priced on the server's own measure of a recording", async () => {
  const { user, id } = await uploaded(silence(3));

  expect(await check(user, id, 'audio')).toEqual([{ id, kind: 'audio', durationSeconds: 3 }]);
});

test('an id in capitals names the same upload', async () => {
  const { user, id } = await uploaded(jpeg());

  expect(await check(user, id.toUpperCase())).toEqual([{ id, kind: 'image' }]);
});

test("another user's upload starts no job", async () => {
  const { id } = await uploaded(jpeg());

  await expect(check(await server.newUser(), id)).rejects.toMatchObject({ code: 'not_found' });
});

test("a job cannot read another user's upload", async () => {
  const { id } = await uploaded(jpeg());

  const reading = mediaOfJob(server, await server.newUser()).readPhoto(id);

  await expect(reading).rejects.toMatchObject({ code: 'not_found' });
});

test('a recording starts no job that needs a picture', async () => {
  const { user, id } = await uploaded(silence(1));

  await expect(check(user, id, 'image')).rejects.toMatchObject({ code: 'unsupported_media' });
});

test('an upload in its last hour starts no job', async () => {
  const { user, id } = await uploaded(jpeg());

  server.clock.advance({ hours: 23 });

  await expect(check(user, id)).rejects.toMatchObject({ code: 'not_found' });
});

test('an upload outlasts a job that started at the last moment', async () => {
  const { user, id } = await uploaded(jpeg({ width: 30 }));
  server.clock.advance({ hours: 22, minutes: 59 });
  await check(user, id);

  server.clock.advance({ minutes: 30 });
  await server.sweep('media');

  expect(await mediaOfJob(server, user).readPhoto(id)).toMatchObject({ width: 30 });
});
