import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { S3 } from '@aws-sdk/client-s3';
import type { S3Settings } from './media-settings.ts';
import type { MediaStore } from './media-store.ts';

export function s3Store(settings: S3Settings): MediaStore {
  const Bucket = settings.S3_BUCKET;
  const s3 = new S3({
    region: settings.S3_REGION,
    endpoint: settings.S3_ENDPOINT,
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY_ID,
      secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    },
    // Compatible servers often lack a host name for each bucket, and Amazon's newer checksums.
    forcePathStyle: settings.S3_ENDPOINT !== undefined,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: 5_000,
      socketTimeout: 60_000,
      // A download holds its socket for as long as the phone takes, so the default of 50 would
      // let a few slow phones hold up every save.
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  return {
    async write(Key, content) {
      if (Buffer.isBuffer(content)) {
        await s3.putObject({ Bucket, Key, Body: content });
        return;
      }
      await using file = await open(content.path);
      const Body = file.createReadStream();
      await s3.putObject({ Bucket, Key, Body, ContentLength: content.size });
    },
    async read(Key, range) {
      const Range = range && `bytes=${range.start}-${range.end}`;
      const { Body } = await s3.getObject({ Bucket, Key, Range });
      return Body as Readable;
    },
    async remove(Key) {
      await s3.deleteObject({ Bucket, Key });
    },
  };
}
