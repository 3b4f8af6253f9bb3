import { S3Settings } from '../../server/src/media/media-settings.ts';
import { s3Store } from '../../server/src/media/s3-store.ts';
import { testMediaStore } from '../support/media-store-rules.ts';

const settings = S3Settings.parse(process.env);

testMediaStore(() => s3Store(settings));
