import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { goTo, tap, type } from '../../../test/app.tsx';
import { atCallScreen, exchange, inCall, START } from '../../../test/calling.ts';
import { UNSETTLED_CALLS } from '../../live/settle.ts';
import { getItem } from '../../storage/items.ts';

const GREETING = { heard: 'Good morning', reply: 'Buenos días', language: 'en', samples: [32767] };
const UPSIDE_DOWN = { transform: [{ rotate: '180deg' }] };

const half = (language) => screen.getByRole('heading', { name: language }).parent.parent;

async function recordInHistory(app) {
  await waitFor(() => expect(app.call.received).toBe(true));
  return (await app.query((sql) => getItem(sql, app.call.id)))?.content;
}

async function afterALine(wallet) {
  const app = await inCall('interpret', wallet);
  await exchange(app, GREETING);
  return app;
}

describe('languages', () => {
  test('the two languages are remembered', async () => {
    const app = await atCallScreen('interpret');
    await tap(/You speak/);
    await tap(/Turkish/, 'radio');
    await tap(/They speak/);
    await tap(/Japanese/, 'radio');

    await app.kill();
    await app.open('/interpret');
    await tap(START);

    await waitFor(() => expect(app.calls[0].setup.languages).toEqual(['tr', 'ja']));
  });

  test("choosing the other side's language swaps the two", async () => {
    await atCallScreen('interpret');

    await tap(/You speak/);
    await tap(/Spanish/, 'radio');

    expect(await screen.findByRole('button', { name: /They speak ?English/ })).toBeOnTheScreen();
  });
});

describe('the split screen', () => {
  test("each half shows a line in its reader's language first", async () => {
    await afterALine();

    const lines = (language) =>
      within(half(language))
        .getAllByText(/Good morning|Buenos días/)
        .map(({ props }) => props.children);

    expect(lines('English')).toEqual(['Good morning', 'Buenos días']);
    expect(lines('Español')).toEqual(['Buenos días', 'Good morning']);
  });

  test('the far half faces the other person', async () => {
    await inCall('interpret');

    expect(half('Español')).toHaveStyle(UPSIDE_DOWN);
  });

  test('the far half can be turned back', async () => {
    await inCall('interpret');

    await tap('Face the other person', 'switch');

    expect(half('Español')).not.toHaveStyle(UPSIDE_DOWN);
  });

  test('a line is replayed from the phone', async () => {
    const { audio } = await afterALine();

    await fireEvent.press(await within(half('English')).findByLabelText('Replay for free'));

    await waitFor(() => expect(audio.queued()).toEqual([1]));
  });

  test('a report carries the transcript', async () => {
    const { backend } = await afterALine();

    await tap('Report');
    await tap('Inaccurate', 'radio');
    await tap('Submit');

    await waitFor(() => expect(backend.reports[0].content).toContain('Buenos días'));
  });
});

describe('credits', () => {
  test('with a balance of 1, Interpret stops as the second minute begins, with the transcript kept and the balance at 0', async () => {
    const { call } = await afterALine({ credits: 1 });

    call.beginMinute();

    expect(await screen.findByText('Stopped because your credits ran out')).toBeOnTheScreen();
    expect(await screen.findByText('Buenos días')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Balance: 0 credits' })).toBeOnTheScreen();
  });

  test('a warning comes before the last credit is spent', async () => {
    const { call } = await inCall('interpret', { credits: 3 });
    expect(screen.queryByRole('alert')).toBeNull();

    call.beginMinute();

    expect(await screen.findByText('Your credits cover one more minute')).toBeOnTheScreen();
  });
});

describe('a lost connection', () => {
  test('brings the line that was missed when it is made again', async () => {
    const { call } = await afterALine();

    call.unsentTurn('Gracias', 'Thank you', 'es');
    call.drop();

    expect(await within(half('English')).findByText('Thank you')).toBeOnTheScreen();
    expect(within(half('English')).getByText('Good morning')).toBeOnTheScreen();
  });

  test('asks again for a line that it left untranslated', async () => {
    const { call } = await inCall('interpret');

    call.hear('Is it safe with aspirin?', 'en');
    call.drop();

    expect(await within(half('English')).findByText(/Please say it again/)).toBeOnTheScreen();
  });

  test('holds back the receipt of a stopped call only until the phone is online', async () => {
    const app = await afterALine();
    await app.setOnline(false);
    await screen.findByText('The connection dropped');
    await tap('Stop');
    await screen.findByText('Conversation ended');

    await app.setOnline(true);

    await waitFor(() => expect(app.call.received).toBe(true));
  });
});

describe('in History', () => {
  async function closedAfterACall() {
    const app = await afterALine();
    await tap('Stop');
    await waitFor(() => expect(app.call.received).toBe(true));
    await app.kill();
    return app;
  }

  test('a call is found by its words', async () => {
    await (await closedAfterACall()).open('/history');

    await type('Search history', 'nothing like it');
    await waitFor(() => expect(screen.queryByText('Good morning')).toBeNull());
    await type('Search history', 'dias');

    expect(await screen.findByText('Good morning')).toBeOnTheScreen();
  });

  test('a line is replayed offline', async () => {
    const app = await closedAfterACall();
    await app.setOnline(false);
    await app.open(`/interpret/${app.call.id}`);

    await tap('Replay for free');

    await waitFor(() => expect(app.device.audio.speaker.path).toBe(app.device.files.paths()[0]));
  });

  test('a call whose only line the phone missed is there too', async () => {
    const app = await inCall('interpret');
    app.call.unsentTurn('Gracias', 'Thank you', 'es');

    await tap('Stop');

    expect(await recordInHistory(app)).toMatchObject({ turns: [{ reply: 'Thank you' }] });
  });

  test('a translation that the model has withdrawn cannot be replayed', async () => {
    const app = await inCall('interpret');
    const turn = app.call.hear('Something vile', 'en');
    turn.reply('Algo');

    turn.refuse();

    expect((await recordInHistory(app)).replayable).toEqual([]);
  });

  test('a call left open by an earlier launch gets its final cost', async () => {
    const app = await closedAfterACall();
    await app.keep(UNSETTLED_CALLS, [{ id: app.call.id, overdue: false, blank: null }]);
    app.call.costCredits = 2;

    await app.open(`/interpret/${app.call.id}`);

    expect(await screen.findByText(/ · 2 credits$/)).toBeOnTheScreen();
  });

  test('a call that is deleted before it is settled stays deleted', async () => {
    const app = await afterALine();
    await app.setOnline(false);
    await tap('Stop');
    await goTo(`/interpret/${app.call.id}`);
    await tap('Delete');
    await screen.findByRole('button', { name: /^Start again/ });

    await app.setOnline(true);

    expect(await recordInHistory(app)).toBeUndefined();
  });
});
