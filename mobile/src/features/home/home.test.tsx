import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { goTo, newUser, subscriber, tap, type } from '../../../test/app.tsx';
import { inChat } from '../../../test/chatting.ts';
import { fakeSecrets } from '../../../test/fake-device.ts';
import { nodeSqlite } from '../../../test/node-sqlite.ts';

async function subscriberWhoClosedTheApp() {
  const app = await subscriber();
  await app.open();
  await screen.findByLabelText('Balance: 500 credits');
  await app.kill();
  return app;
}

async function freshInstallOffline() {
  const app = await newUser();
  await app.setOnline(false);
  await app.open();
  return app;
}

describe('with no connection', () => {
  test('a fresh install opens on Home with no sign-in, and History says "No items yet"', async () => {
    await freshInstallOffline();
    expect(screen.getByText('What shall we do?')).toBeOnTheScreen();

    await goTo('/history');

    expect(await screen.findByText('No items yet')).toBeOnTheScreen();
  });

  test('a fresh install registers once it is connected', async () => {
    const app = await freshInstallOffline();

    await app.setOnline(true);

    await waitFor(() => expect(app.backend.tokens).toHaveLength(1));
  });

  test('tools are disabled under a banner', async () => {
    const app = await inChat();
    await type('Ask anything', 'Hello');

    await app.setOnline(false);

    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Send · 1 credit' })).toBeDisabled();
  });

  test('a backend that cannot be reached is tried until it answers', async () => {
    const app = await subscriber();
    app.backend.reachable = false;
    await app.open();
    await screen.findByText("Can't reach the service");

    app.backend.reachable = true;

    await waitFor(() => expect(screen.queryByText("Can't reach the service")).toBeNull());
  });
});

describe('identity', () => {
  test('a token that outlived the database keeps its plan', async () => {
    const app = await subscriberWhoClosedTheApp();
    app.device.openSqlite = async () => nodeSqlite();

    await app.open();

    await screen.findByLabelText('Balance: 500 credits');
    expect(app.backend.tokens).toHaveLength(1);
  });

  test.each([
    ['a database that outlived its token', (app) => (app.device.secrets = fakeSecrets())],
    ['a token that the server no longer knows', (app) => (app.backend.tokens = [])],
  ])('%s leads to a new install, which is offered Restore', async (_, loseIdentity) => {
    const app = await subscriberWhoClosedTheApp();
    loseIdentity(app);
    app.backend.entitlement = { ...app.backend.entitlement, status: 'inactive' };

    await app.open();

    expect(await screen.findByRole('button', { name: 'Restore purchases' })).toBeOnTheScreen();
  });
});

test('a payment in grace leads to the store', async () => {
  const app = await subscriber();
  app.backend.entitlement = { ...app.backend.entitlement, status: 'grace' };
  await app.open();

  await tap('Manage subscription');

  expect(app.device.store.manageSubscription).toHaveBeenCalled();
});

test('a database that will not open can be tried again', async () => {
  const app = await newUser();
  const { openSqlite } = app.device;
  Object.assign(app.device, {
    openSqlite: () => Promise.reject(new Error('Disk full')),
    reportError: jest.fn(),
  });
  await app.open();
  app.device.openSqlite = openSqlite;

  await tap('Retry');

  expect(await screen.findByText('What shall we do?')).toBeOnTheScreen();
});

test("the first launch is in the phone's language", async () => {
  getLocales.mockReturnValue([{ languageTag: 'ar-EG', regionCode: 'EG' }]);

  await (await newUser()).open();

  expect(screen.getByText('ماذا نفعل اليوم؟')).toBeOnTheScreen();
});
