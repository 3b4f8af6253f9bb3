import { expect, test } from 'vitest';
import { loopbackProvider } from '../support/loopback-provider.ts';
import { scratchFolder } from '../support/scratch-folder.ts';
import { spawnServer, startProcess } from '../support/server-process.ts';
import { registerUser, request } from '../support/test-user.ts';

const MAIN = 'dev/server/main.ts';

async function withRealKey() {
  return startProcess(MAIN, { ...(await loopbackProvider()).geminiSettings, HOST: '' });
}

async function allows(server, origin) {
  const { headers } = await request(server.url, 'GET', '/v1/account', undefined, { origin });
  return headers['access-control-allow-origin'] === origin;
}

test('a dev subscription can be restored after a restart', async () => {
  const before = await startProcess(MAIN);
  const storeAccount = 'apple-id';
  await (await registerUser(before.url)).billing('subscribe', { plan: 'yearly', storeAccount });
  await before.kill('SIGINT');

  const user = await registerUser((await startProcess(MAIN, {}, before)).url);
  const { entitlement } = await user.billing('restore', { storeAccount });

  expect(entitlement).toMatchObject({ plan: 'yearly', status: 'active' });
});

test('with sample models, a page from any origin may call the dev backend', async () => {
  expect(await allows(await startProcess(MAIN), 'http://laptop.local:8082')).toBe(true);
});

test('with a real key, only pages on this computer may call it', async () => {
  const server = await withRealKey();

  expect(await allows(server, 'http://localhost:8082')).toBe(true);
  expect(await allows(server, 'http://localhost.example.org')).toBe(false);
});

test('with a real key, it listens on loopback and says how to let a phone in', async () => {
  const server = await withRealKey();

  expect(await server.printed(/Only this computer.*/)).toContain('HOST=0.0.0.0');
});

test('without PostgreSQL, one line says what to do', async () => {
  const server = spawnServer(MAIN, { PGHOST: await scratchFolder() });

  await server.exited;

  expect(server.output()).toMatch(/^Cannot use PostgreSQL .*createuser --createdb.*\n$/);
});
