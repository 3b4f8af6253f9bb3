import { screen, waitFor } from '@testing-library/react-native';
import { delay } from 'msw';
import { newUser, subscriber, tap } from '../../../test/app.tsx';
import { inChat, send } from '../../../test/chatting.ts';

const SLOW_NETWORK_MS = 1000;

async function atPaywall() {
  const app = await newUser();
  await app.open('/chat');
  await send('Why is the sky blue?');
  await screen.findByText('Thirteen AI tools, one plan');
  return app;
}

function storeSells(app, effect) {
  app.device.store.buy.mockImplementation(async () => {
    effect();
    return 'purchased';
  });
}

describe('the paywall', () => {
  test('Yearly shows what is billed, its credits, and its price a month', async () => {
    await atPaywall();

    const yearly = await screen.findByRole('radio', { name: /Yearly/ });

    expect(yearly).toHaveTextContent(/\$89\.99 a year.*500 credits a month.*\$7\.50 a month/);
  });

  test('closing it keeps the draft', async () => {
    await atPaywall();

    await tap('Close');

    expect(await screen.findByDisplayValue('Why is the sky blue?')).toBeOnTheScreen();
  });

  test('after subscribing and consenting, the question goes out by itself', async () => {
    const app = await atPaywall();
    storeSells(app, app.backend.subscribe);

    await tap('Subscribe · $9.99 a month');
    await tap('Agree and continue');

    expect((await app.nextJob()).input.messages[0].text).toBe('Why is the sky blue?');
  });

  test('a declined payment says so', async () => {
    const app = await atPaywall();
    app.device.store.buy.mockResolvedValue('declined');

    await tap(/^Subscribe/);

    expect(await screen.findByText('The payment was declined')).toBeOnTheScreen();
  });

  test('a purchase that the server has not heard of offers no second one, even after a relaunch', async () => {
    const app = await atPaywall();
    await tap(/^Subscribe/);
    await screen.findByText('Your purchase is pending');

    await app.kill();
    await app.open('/paywall');

    await screen.findByRole('radio', { name: /Yearly/ });
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  test('the store is connected at the next launch after the app died during a payment', async () => {
    const app = await atPaywall();
    app.device.store.buy.mockReturnValue(new Promise(() => undefined));
    await tap(/^Subscribe/);
    await waitFor(() => expect(app.device.store.buy).toHaveBeenCalled());
    await app.kill();
    app.device.store.connect.mockClear();

    await app.open();

    await waitFor(() => expect(app.device.store.connect).toHaveBeenCalled());
  });

  test('a late purchase is found by polling', async () => {
    const app = await atPaywall();
    await tap(/^Subscribe/);
    await screen.findByRole('button', { name: 'Check again', disabled: false });

    setTimeout(app.backend.subscribe, 2000);

    expect(await screen.findByText('Before you send')).toBeOnTheScreen();
  });

  test('Restore lets a subscriber through', async () => {
    const app = await atPaywall();
    app.device.store.restore.mockImplementation(() => app.backend.subscribe());

    await tap('Restore purchases');

    expect(await screen.findByText('Before you send')).toBeOnTheScreen();
  });

  test('Restore says when there is nothing to restore', async () => {
    await atPaywall();

    await tap('Restore purchases');

    expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
  });
});

describe('too few credits', () => {
  test('buying a pack lets the question go out', async () => {
    const app = await inChat({ credits: 0 });
    storeSells(app, () => app.backend.addPack(100));
    await send('Hello');

    await tap('Buy 100 credits for $2.99');

    expect((await app.nextJob()).tool).toBe('chat');
  });

  test('the upgrade says that it adds no credits', async () => {
    await inChat({ credits: 0 });

    await send('Hello');

    expect(
      await screen.findByText(/Yearly lowers the price .* and adds no credits/),
    ).toBeOnTheScreen();
  });

  test('the sheet also opens when only the server knows that the credits are gone', async () => {
    const app = await inChat();
    await screen.findByLabelText('Balance: 500 credits');
    app.backend.balance.allowanceRemaining = 0;
    app.backend.override('get', '/v1/account', () => delay(SLOW_NETWORK_MS));

    await send('Hello');

    expect(await screen.findByText(/and your balance is 0/)).toBeOnTheScreen();
  });

  test('a renewal that the phone has not heard of is not mistaken for too few', async () => {
    const app = await inChat({ credits: 0 });
    await waitFor(async () =>
      expect(
        await app.query((sql) => sql`SELECT 1 FROM keptValues WHERE key = 'account/state'`),
      ).toHaveLength(1),
    );
    app.backend.subscribe();

    await send('Hello');

    expect((await app.nextJob()).tool).toBe('chat');
  });
});

describe('Credits', () => {
  test('it shows the renewal date', async () => {
    await (await subscriber()).open('/credits');

    expect(await screen.findByText(/^Renews Feb \d, 2027$/)).toBeOnTheScreen();
  });

  test('a canceled plan shows when it ends instead', async () => {
    const app = await subscriber();
    app.backend.entitlement = { ...app.backend.entitlement, willRenew: false };

    await app.open('/credits');

    expect(await screen.findByText(/^Plan ends Feb \d, 2027$/)).toBeOnTheScreen();
  });

  test('a pack stops being pending even if another phone has spent it already', async () => {
    const app = await subscriber();
    await app.open('/credits');
    await tap('Buy 100 credits for $2.99');
    await screen.findByRole('button', { name: 'Check again', disabled: false });
    app.backend.addPack(100);
    app.backend.balance.packRemaining = 0;

    await tap('Check again');

    await waitFor(() => expect(screen.queryByText('Your purchase is pending')).toBeNull());
  });

  test('the ledger can be read offline', async () => {
    const app = await subscriber();
    app.backend.ledger.push({
      id: '1',
      type: 'grant',
      amount: 500,
      tool: null,
      jobId: null,
      at: '2027-01-07T12:00:00Z',
    });
    await app.open('/credits');
    await screen.findByText('+500');
    await app.kill();

    await app.setOnline(false);
    await app.open('/credits');

    expect(await screen.findByText('+500')).toBeOnTheScreen();
  });

  test('the cost table lists the dearest tool', async () => {
    await (await subscriber()).open('/credits');

    await tap('Prices', 'radio');

    expect(await screen.findByLabelText('30 credits')).toBeOnTheScreen();
  });
});
