import { screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';
import { goBack, newUser, tap } from '../../../test/app.tsx';
import { atCallScreen, exchange, inCall, START } from '../../../test/calling.ts';
import { getItem } from '../../storage/items.ts';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const PERU = { heard: 'Capital of Peru?', reply: 'Lima.' };

async function hearingAReply() {
  const app = await inCall('voice');
  const turn = app.call.hear('Tell me a story');
  turn.reply('Once');
  await screen.findByText('Speaking');
  return { ...app, turn };
}

describe('starting', () => {
  test('without a subscription, Start opens the paywall', async () => {
    await (await newUser()).open('/voice');

    await tap(START);

    expect(await screen.findByText('Thirteen AI tools, one plan')).toBeOnTheScreen();
  });

  test('a denied microphone is explained before anything is dialled', async () => {
    const app = await atCallScreen('voice');
    app.device.permissions.granted.microphone = false;

    await tap(START);

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(app.calls).toEqual([]);
  });

  test('while a recording has the microphone, nothing is dialled', async () => {
    const app = await atCallScreen('voice');
    await app.device.audio.claim('recording', jest.fn());

    await tap(START);

    expect(await screen.findByText('Something else is using the microphone')).toBeOnTheScreen();
    expect(app.calls).toEqual([]);
  });

  test('a chosen example opens the conversation', async () => {
    const app = await atCallScreen('voice');

    await tap('Quiz me on world capitals', 'radio');
    await tap(START);

    await waitFor(() => expect(app.calls[0].setup.opening).toBe('Quiz me on world capitals'));
  });

  test('the screen is kept awake once a call starts', async () => {
    await atCallScreen('voice');
    expect(useKeepAwake).not.toHaveBeenCalled();

    await tap(START);

    await waitFor(() => expect(useKeepAwake).toHaveBeenCalled());
  });
});

describe('talking', () => {
  test('between a question and its answer, the assistant is shown as thinking', async () => {
    const { call } = await inCall('voice');

    call.hear('Capital of Peru?');

    expect(await screen.findByText('Thinking')).toBeOnTheScreen();
  });

  test('a tap on the orb silences the rest of the reply', async () => {
    const { audio, turn } = await hearingAReply();

    await tap('Interrupt');
    turn.reply(' upon a time');
    await screen.findByText('Once upon a time');

    expect(audio.queued()).toEqual([]);
    expect(screen.getByText('Listening')).toBeOnTheScreen();
  });

  test('nothing is sent after Mute', async () => {
    const { audio, call } = await inCall('voice');
    audio.hear(100);

    await tap('Mute', 'switch');
    audio.hear(500);
    await tap('End');

    await waitFor(() => expect(call).toMatchObject({ frames: 1, messages: ['pause', 'end'] }));
  });

  test('a finished turn is in History while the call goes on', async () => {
    const app = await inCall('voice');

    await exchange(app, PERU);

    const item = await app.query((sql) => getItem(sql, app.call.id));
    expect(item.content.turns).toMatchObject([PERU]);
  });

  test('a turn that cannot be saved stays on the screen with a warning', async () => {
    const app = await inCall('voice');
    app.device.reportError.mockReset();
    await app.query((sql) => sql`PRAGMA query_only = ON`);

    await exchange(app, PERU);

    expect(await screen.findByText("This couldn't be saved")).toBeOnTheScreen();
    expect(screen.getByText('Lima.')).toBeOnTheScreen();
  });
});

describe('pausing', () => {
  afterEach(() => {
    AppState.currentState = 'active';
  });

  test('a call does not open the microphone if the user has already left the app', async () => {
    const app = await atCallScreen('voice');
    AppState.currentState = 'background';

    await tap(START);

    await screen.findByText('Paused');
    expect([app.audio.isOpen(), app.calls]).toEqual([false, []]);
  });

  test('in the background, the microphone and the connection are closed', async () => {
    const app = await inCall('voice');

    await app.setAppState('background');

    await waitFor(() => expect([app.audio.isOpen(), app.call.connected]).toEqual([false, false]));
  });

  test('after a phone call, Resume goes on with the same call', async () => {
    const app = await inCall('voice');

    app.audio.interrupt();
    await tap('Resume · 1 credit a minute');

    await screen.findByText('Listening');
    expect(app.calls).toMatchObject([{ connected: true, costCredits: 1 }]);
  });
});

describe('ending', () => {
  test('going back ends the call on a screen that shows its cost', async () => {
    const app = await inCall('voice');
    await exchange(app, PERU);

    await goBack();

    expect(await screen.findByRole('alert')).toHaveTextContent(/Conversation ended.* · 1 credit$/);
  });

  test("the phone's audio is free again after a call", async () => {
    const app = await inCall('voice');

    await tap('End');

    await waitFor(() => expect(app.device.audio.mode()).toBeNull());
  });

  test.each([
    ['silence', 0, /Stopped after 2 minutes of silence.* · 1 credit$/],
    ['refused', 1, /This request can't be processed1 credit refunded$/],
  ])(
    'a call ended by %s says so, with what became of its credit',
    async (reason, refund, words) => {
      const { call } = await inCall('voice');

      call.end(reason, refund);

      expect(await screen.findByRole('alert')).toHaveTextContent(words);
    },
  );
});
