import {
  Account,
  Job,
  JobEvent,
  LedgerPage,
  Upload,
  type JobRequest,
  type MediaPath,
  type ReportRequest,
} from '@multitool/contract';
import type { Files, Transfer } from '../device/files.ts';
import { requiredContext } from '../ui/required-context.ts';
import { checkResponse, isRefusal } from './errors.ts';
import { requestEvents, requestJson, type HttpRequest } from './http.ts';
import type { Identity } from './identity.ts';

interface Watcher {
  signal: AbortSignal;
  onEvent: (event: JobEvent) => void;
}

export type Api = ReturnType<typeof createApi>;

export const [ApiContext, useApi] = requiredContext<Api>('The API');

export function createApi(backendUrl: string, identity: Identity, files: Files) {
  /** Sends with the install's token, and with a new install's if the server has forgotten ours. */
  async function authorized<Answer>(route: string, send: (target: Transfer) => Promise<Answer>) {
    const sendAs = (token: string) =>
      send({ url: backendUrl + route, headers: { Authorization: `Bearer ${token}` } });
    const { token } = await identity.install();
    try {
      return await sendAs(token);
    } catch (error) {
      if (!isRefusal(error, 'unauthorized')) throw error;
      await identity.forget(token);
      return sendAs((await identity.install()).token);
    }
  }

  const json = (method: HttpRequest['method'], route: string, body?: object) =>
    authorized(route, (target) => requestJson({ ...target, method, body }));

  const events = (
    route: string,
    request: Pick<HttpRequest, 'method' | 'body'>,
    { signal, onEvent }: Watcher,
  ) =>
    authorized(route, (target) =>
      requestEvents({ ...target, ...request, signal }, (data) => {
        // A newer server may send kinds of event that this release does not know.
        const event = JobEvent.safeParse(data);
        if (event.success) onEvent(event.data);
      }),
    );

  const sendFile = (method: 'POST' | 'PUT', route: string, path: string, signal?: AbortSignal) =>
    authorized(route, async ({ url, headers }) => {
      const typed = { ...headers, 'Content-Type': 'application/octet-stream' };
      const { status, body } = await files.upload(path, { method, url, headers: typed, signal });
      checkResponse(status, body);
      return body;
    });

  return {
    token: async () => (await identity.install()).token,
    anonUserId: async () => (await identity.install()).anonUserId,

    account: async () => Account.parse(await json('GET', '/v1/account')),
    /** Has the server ask the store what this user owns. */
    syncAccount: async () => Account.parse(await json('POST', '/v1/account/sync')),
    async deleteAccount() {
      await json('DELETE', '/v1/account');
      await identity.forget((await identity.install()).token);
    },
    async ledger(cursor: string | null) {
      const query = cursor === null ? '' : `?cursor=${encodeURIComponent(cursor)}`;
      return LedgerPage.parse(await json('GET', `/v1/ledger${query}`));
    },

    /** Starts a job, or finds the one that was started under this id. */
    putJob: async (id: string, request: JobRequest) =>
      Job.parse(await json('PUT', `/v1/jobs/${id}`, request)),
    /** The same, answered with the job's events. */
    putAndWatchJob: (id: string, body: JobRequest, watcher: Watcher) =>
      events(`/v1/jobs/${id}`, { method: 'PUT', body }, watcher),
    watchJob: (id: string, watcher: Watcher) =>
      events(`/v1/jobs/${id}/events`, { method: 'GET' }, watcher),
    job: async (id: string) => Job.parse(await json('GET', `/v1/jobs/${id}`)),
    cancelJob: async (id: string) => Job.parse(await json('POST', `/v1/jobs/${id}/cancel`)),
    jobReceived: (id: string) => json('POST', `/v1/jobs/${id}/received`),

    upload: async (path: string, signal?: AbortSignal) =>
      Upload.parse(JSON.parse(await sendFile('POST', '/v1/uploads', path, signal))),
    download: (media: MediaPath, path: string) =>
      authorized(media, (target) => files.download(target, path)),
    /** A file's size in bytes, or null if the server no longer has it. */
    mediaSize: (media: MediaPath) =>
      authorized(media, async ({ url, headers }) => {
        const response = await fetch(url, { method: 'HEAD', headers });
        return response.status === 404 ? null : Number(response.headers.get('Content-Length'));
      }),

    putReport: (id: string, report: ReportRequest) => json('PUT', `/v1/reports/${id}`, report),
    putReportMedia: (id: string, path: string) => sendFile('PUT', `/v1/reports/${id}/media`, path),
  };
}
