import type { Upload } from '@multitool/contract';
import type { Api } from '../api/api.ts';
import { Refusal } from '../api/errors.ts';
import type { Failure } from './local-job.ts';

export type Uploads = ReturnType<typeof createUploads>;

/** Sends each file once. A stored file never changes, so its path stands for its content. */
export function createUploads(api: Api) {
  const sent = new Map<string, Upload>();
  return {
    async send(path: string, signal?: AbortSignal): Promise<Upload> {
      const upload = sent.get(path) ?? (await api.upload(path, signal));
      sent.set(path, upload);
      return upload;
    },
    /** For when the server turns out to have dropped one. */
    forget: () => sent.clear(),
  };
}

export function uploadFailure(error: unknown): Failure {
  return error instanceof Refusal ? error.reason : { code: 'upload_failed' };
}
