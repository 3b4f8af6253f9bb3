import { randomUUID } from 'node:crypto';
import { afterEach } from 'vitest';
import { revenueCatWebhook } from '../../server/src/billing/revenuecat/webhook.ts';
import { serverForFile } from './test-server.ts';

/** A server for the file, with the stand-in store behind RevenueCat's webhook. */
export function serverWithWebhook() {
  const server = serverForFile({ webhook: revenueCatWebhook('secret') });
  // A sweep reads only a few customers, so an earlier test's must not be due.
  afterEach(() => server.db.deleteFrom('customers').execute());

  /** Changes the store without telling the server, and returns the event that would. */
  async function inStore(user, step) {
    await server.store.perform(user.id, user.id, step);
    return { id: randomUUID(), type: step.action, app_user_id: user.id };
  }

  const post = (event, authorization = 'secret') =>
    server.request('POST', '/v1/billing/webhook', { api_version: '1.0', event }, { authorization });

  async function deliver(event) {
    await post(event);
    await server.sweep('billing');
  }
  return { server, inStore, post, deliver };
}

export const SUBSCRIBE = { action: 'subscribe', plan: 'monthly' };
