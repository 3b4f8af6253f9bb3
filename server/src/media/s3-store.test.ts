import { describe, expect, test } from 'vitest';
import { loopbackProvider } from '../../../test/support/loopback-provider.ts';
import { silence } from '../../../test/support/sample-files.ts';
import { filesOnDisk } from '../../../test/support/stored-files.ts';
import { serverForTest } from '../../../test/support/test-server.ts';

// What a working bucket must do is checked by `npm run test:s3`.
describe.each([
  ['refuses', { status: 507, body: '<Error><Code>Full</Code></Error>' }],
  ['hangs up on', (response) => response.destroy()],
])('an upload that the bucket %s', (_, reply) => {
  async function upload() {
    const bucket = await loopbackProvider(reply);
    const server = await serverForTest({
      env: {
        S3_ENDPOINT: bucket.url,
        S3_BUCKET: 'media',
        S3_ACCESS_KEY_ID: 'id',
        S3_SECRET_ACCESS_KEY: 'key',
      },
    });
    const user = await server.newUser();
    const { body } = await user.request('POST', '/v1/uploads', await silence(60));
    return { server, body };
  }

  test('is answered as busy', async () => {
    const { body } = await upload();

    expect(body.error.code).toBe('busy');
  });

  test('leaves nothing on disk', async () => {
    const { server } = await upload();

    expect(await filesOnDisk(server)).toEqual([]);
  });
});
