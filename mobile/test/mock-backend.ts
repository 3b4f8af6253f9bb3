import { randomUUID } from 'node:crypto';
import { ReportRequest } from '@multitool/contract';
import { http, HttpResponse } from 'msw';
import { setupServer } from 'msw/node';
import { jobRoutes, refusal } from './mock-jobs.ts';

export const BACKEND_URL = 'http://backend.test';

const network = setupServer();
beforeAll(() => network.listen({ onUnhandledFrame: 'error' }));
afterAll(() => network.close());

const NO_PLAN = {
  plan: 'none',
  status: 'inactive',
  periodStart: null,
  periodEnd: null,
  nextGrantAt: null,
};
const MONTHLY = {
  plan: 'monthly',
  status: 'active',
  periodStart: '2027-01-07T12:00:00.000Z',
  periodEnd: '2027-02-07T12:00:00.000Z',
  nextGrantAt: '2027-02-07T12:00:00.000Z',
};

/** The backend as the app sees it. A test changes its fields, and drives its jobs. */
export function mockBackend() {
  const backend = {
    reachable: true,
    /** How many of the next job starts are taken, but never answered. */
    responsesToLose: 0,
    entitlement: NO_PLAN,
    balance: { allowanceRemaining: 0, packRemaining: 0 },
    packsBought: 0,
    modelProviders: ['Google Gemini'],
    ledger: [],
    tokens: [],
    jobs: [],
    uploads: [],
    reports: [],
    /** What the next uploads turn out to be. */
    uploadKind: { kind: 'image' },

    subscribe(credits = 500) {
      backend.entitlement = MONTHLY;
      backend.balance.allowanceRemaining = credits;
    },
    addPack(credits) {
      backend.packsBought += 1;
      backend.balance.packRemaining += credits;
    },
    /** Answers a route in place of the usual answer. Returning nothing falls through to that. */
    override: (method, route, answer, options) =>
      network.use(http[method](BACKEND_URL + route, answer, options)),
  };

  const account = () =>
    HttpResponse.json({
      entitlement: { monthlyAllowance: 500, willRenew: true, ...backend.entitlement },
      balance: { ...backend.balance, updatedAt: MONTHLY.periodStart },
      packsBought: backend.packsBought,
      modelProviders: backend.modelProviders,
    });

  const routes = [
    ['all', '/*', () => (backend.reachable ? undefined : HttpResponse.error())],
    [
      'post',
      '/v1/installs',
      () => {
        backend.tokens.push(randomUUID());
        return HttpResponse.json({ token: backend.tokens.at(-1), anonUserId: randomUUID() });
      },
    ],
    [
      'all',
      '/*',
      ({ request }) => {
        const token = request.headers.get('Authorization')?.replace('Bearer ', '');
        return backend.tokens.includes(token) ? undefined : refusal(401, 'unauthorized');
      },
    ],
    ['get', '/v1/account', account],
    ['post', '/v1/account/sync', account],
    [
      'delete',
      '/v1/account',
      () => {
        Object.assign(backend, { tokens: [], entitlement: NO_PLAN });
        return new HttpResponse(null, { status: 204 });
      },
    ],
    ['get', '/v1/ledger', () => HttpResponse.json({ entries: backend.ledger, nextCursor: null })],
    [
      'post',
      '/v1/uploads',
      async ({ request }) => {
        const upload = { id: randomUUID(), ...backend.uploadKind };
        backend.uploads.push({ ...upload, bytes: Buffer.from(await request.arrayBuffer()) });
        return HttpResponse.json(upload);
      },
    ],
    [
      'put',
      '/v1/reports/:id',
      async ({ params, request }) => {
        backend.reports.push({ id: params.id, ...ReportRequest.parse(await request.json()) });
        return HttpResponse.json({});
      },
    ],
    [
      'put',
      '/v1/reports/:id/media',
      async ({ params, request }) => {
        backend.reports.find(({ id }) => id === params.id).media = await request.text();
        return HttpResponse.json({});
      },
    ],
    ...jobRoutes(backend),
  ];
  network.resetHandlers(
    ...routes.map(([method, route, answer]) => http[method](BACKEND_URL + route, answer)),
  );
  return backend;
}
