import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { ScrollView } from 'react-native';
import { tap, type } from '../../../test/app.tsx';
import { ask, exchange, inChat } from '../../../test/chatting.ts';
import { rendersSoFar, streamingInChatOf } from '../../../test/long-chat.ts';

const textsSent = (job) => job.input.messages.map(({ text }) => text);

describe('asking', () => {
  test('an answer is shown while it streams', async () => {
    const job = await ask(await inChat());

    job.write('Air scatters ');
    job.write('blue light');

    expect(await screen.findByText('Air scatters blue light')).toBeOnTheScreen();
  });

  test('study mode sends the question to Study', async () => {
    const app = await inChat();

    await tap('Study mode', 'switch');

    expect((await ask(app)).tool).toBe('study');
  });

  test('a follow-up carries the conversation so far', async () => {
    const app = await inChat();
    await exchange(app, 'Capital of Peru?', 'Lima');

    const job = await ask(app, 'And of Chile?');

    expect(textsSent(job)).toEqual(['Capital of Peru?', 'Lima', 'And of Chile?']);
  });

  test('a double tap on Send starts one job', async () => {
    const app = await inChat();
    await type('Ask anything', 'Hello');
    const button = await screen.findByRole('button', { name: 'Send · 1 credit', disabled: false });

    await fireEvent.press(button);
    await fireEvent.press(button);
    await app.nextJob();

    expect(await app.query((sql) => sql`SELECT id FROM jobs`)).toHaveLength(1);
  });

  test('a message over the limit says by how much', async () => {
    await inChat();

    await type('Ask anything', 'a'.repeat(20_003));

    expect(screen.getByText('3 characters too many')).toBeOnTheScreen();
  });

  test('a draft survives the app being killed', async () => {
    const app = await inChat();
    await type('Ask anything', 'Half a thought');

    await app.kill();
    await app.open('/chat');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('the chat says when older turns have dropped out', async () => {
    const app = await inChat();
    await exchange(app, 'a'.repeat(20_000), 'First');
    await exchange(app, 'b'.repeat(20_000), 'Second');

    await ask(app, 'c'.repeat(20_000));

    expect(
      await screen.findByText('The assistant no longer sees the messages above.'),
    ).toBeOnTheScreen();
  });
});

describe('an answer', () => {
  test('Copy gives the text exactly as the model wrote it', async () => {
    const answer = 'مثال:\n\n```js\ntotal = add(a[0], -1);\n```';
    (await ask(await inChat())).succeed(answer);

    await tap('Copy');

    expect(setStringAsync).toHaveBeenCalledWith(answer);
  });

  test('Stop keeps the text so far, and its charge', async () => {
    const job = await ask(await inChat());
    job.write('Air scatters');
    await screen.findByText('Air scatters');

    await tap('Stop');

    expect(await screen.findByText('Incomplete · 1 credit')).toBeOnTheScreen();
    expect(screen.getByText('Air scatters')).toBeOnTheScreen();
  });

  test('a failure keeps the text so far, and says that it was refunded', async () => {
    const job = await ask(await inChat());

    job.write('Air scatters');
    job.fail();

    expect(await screen.findByText('Incomplete · 1 credit refunded')).toBeOnTheScreen();
    expect(screen.getByText('Air scatters')).toBeOnTheScreen();
  });

  test('a refusal withdraws the text so far', async () => {
    const job = await ask(await inChat());
    job.write('Here is how');
    await screen.findByText('Here is how');

    job.fail('refused');

    await screen.findByText("This request can't be processed");
    expect(screen.queryByText('Here is how')).toBeNull();
  });

  test('a rate limit says to try again shortly', async () => {
    (await ask(await inChat())).fail('busy');

    expect(await screen.findByText('Busy, try again shortly')).toBeOnTheScreen();
  });

  test('an answer that reached the length cap says so', async () => {
    (await ask(await inChat())).succeed('Air', { cutOff: true });

    expect(await screen.findByText(/reached the length limit/)).toBeOnTheScreen();
  });

  test('a question that got no answer is not sent again with the next', async () => {
    const app = await inChat();
    (await ask(app, 'Something vile')).fail('refused');
    await screen.findByText("This request can't be processed");

    expect(textsSent(await ask(app, 'Something fine'))).toEqual(['Something fine']);
  });
});

describe('versions', () => {
  async function regenerated() {
    const app = await inChat();
    await exchange(app, 'Name a fruit', 'Mango');
    await tap('Regenerate · 1 credit');
    const job = await app.nextJob();
    job.succeed('Quince');
    await screen.findByText('Quince');
    return job;
  }

  test('Regenerate asks again without the answer that it replaces', async () => {
    expect(textsSent(await regenerated())).toEqual(['Name a fruit']);
  });

  test('the earlier answer stays reachable', async () => {
    await regenerated();

    await tap('Previous version');

    expect(await screen.findByText('Mango')).toBeOnTheScreen();
  });

  test('an edited question is sent in place of the original', async () => {
    const app = await inChat();
    await exchange(app, 'Name a fruit', 'Mango');

    await tap('Edit and resend');

    expect(textsSent(await ask(app, 'Name a nut'))).toEqual(['Name a nut']);
  });

  test('giving up an edit brings back what was being typed', async () => {
    await exchange(await inChat(), 'Name a fruit', 'Mango');
    await type('Ask a follow-up', 'Is it sweet');

    await tap('Edit and resend');
    await tap('Stop editing');

    expect(screen.getByDisplayValue('Is it sweet')).toBeOnTheScreen();
  });
});

describe('scrolling up while an answer streams', () => {
  const scrollTo = (y) =>
    fireEvent.scroll(screen.getByLabelText('Messages'), {
      nativeEvent: {
        contentOffset: { y },
        contentSize: { height: 5000 },
        layoutMeasurement: { height: 600 },
      },
    });

  async function scrolledUp() {
    (await ask(await inChat())).write('Line 1');
    await screen.findByText('Line 1');
    await scrollTo(4400);
    await scrollTo(3000);
  }

  test('the position holds as the answer grows', async () => {
    await scrolledUp();
    ScrollView.prototype.scrollToEnd.mockClear();

    await fireEvent(screen.getByLabelText('Messages'), 'contentSizeChange', 400, 6000);

    expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
  });

  test('a button jumps to the latest text', async () => {
    await scrolledUp();
    ScrollView.prototype.scrollToEnd.mockClear();

    await tap('Jump to latest');

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });
});

test('more text renders only the answer that is growing', async () => {
  const job = await streamingInChatOf(10);
  const before = rendersSoFar();

  job.write(' well');
  await screen.findByText('Begun well');

  expect(rendersSoFar() - before).toBe(1);
});
