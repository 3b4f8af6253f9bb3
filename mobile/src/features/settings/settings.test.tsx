import { screen, waitFor } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { goTo, newUser, subscriber, tap } from '../../../test/app.tsx';
import { ask, send } from '../../../test/chatting.ts';
import { LANGUAGE } from '../../storage/settings.ts';

describe('language', () => {
  test('with the language set to Arabic, Home is mirrored and in Arabic', async () => {
    const app = await newUser();
    await app.open('/language');

    await tap('العربية', 'radio');
    await goTo('/');

    expect(await screen.findByText('ماذا نفعل اليوم؟')).toBeOnTheScreen();
    expect(app.device.layout.reloadAs).toHaveBeenCalledWith('rtl');
  });

  test('a language of the same direction applies with no reload', async () => {
    const app = await newUser();
    await app.open('/language');

    await tap('Deutsch', 'radio');

    await waitFor(() => expect(screen.queryByText('System default')).toBeNull());
    expect(app.device.layout.reloadAs).not.toHaveBeenCalled();
  });

  test("a job carries the app's language, not the phone's", async () => {
    getLocales.mockReturnValue([{ languageTag: 'de-DE', regionCode: 'DE' }]);
    const app = await subscriber();
    await app.keep(LANGUAGE, 'en');
    await app.open('/chat');

    expect((await ask(app)).locale).toBe('en');
  });
});

describe('consent', () => {
  async function askedAgainAfterWithdrawing() {
    const app = await subscriber();
    await app.open('/settings');
    await tap(/^Withdraw consent/);
    await goTo('/chat');
    await send('Hello');
    return app;
  }

  test('the sheet names the provider', async () => {
    await askedAgainAfterWithdrawing();

    expect(await screen.findByText(/AI models run by Google Gemini/)).toBeOnTheScreen();
  });

  test('nothing is sent without it', async () => {
    const app = await askedAgainAfterWithdrawing();

    await tap('Not now');

    await screen.findByDisplayValue('Hello');
    expect(await app.query((sql) => sql`SELECT id FROM jobs`)).toEqual([]);
  });

  test('it is asked again when a provider is added', async () => {
    const app = await subscriber();
    app.backend.modelProviders = ['Google Gemini', 'llm.example'];
    await app.open('/chat');

    await send('Hello');

    expect(await screen.findByText(/Google Gemini, llm\.example/)).toBeOnTheScreen();
  });
});

test("deleting one's data ends the install, and offers Restore to the new one", async () => {
  const app = await subscriber();
  await app.open('/settings');
  await screen.findByText('Monthly');

  await tap('Delete my data from the server');
  await goTo('/');

  expect(await screen.findByText('Bring back your plan')).toBeOnTheScreen();
});
