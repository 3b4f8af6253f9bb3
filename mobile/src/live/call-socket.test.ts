import { fakeSockets } from '../../test/fake-sockets.ts';
import { createCallSocket } from './call-socket.ts';

const START = { type: 'start', token: 'secret', id: 'call', setup: { tool: 'voice' } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function dialled() {
  const sockets = fakeSockets();
  const events = { onMessage: jest.fn(), onDropped: jest.fn(), onGaveUp: jest.fn() };
  const socket = createCallSocket('https://backend.test', START, events);
  socket.dial();
  const receive = (message) => sockets.at(-1).receive(message);
  return { socket, sockets, receive, ...events };
}

test('the token goes in the first message, and never in the address', () => {
  const [first] = dialled().sockets;

  first.onopen();

  expect(first.url).toBe('wss://backend.test/v1/calls');
  expect(first.send).toHaveBeenCalledWith(JSON.stringify(START));
});

test('a connection whose heartbeat stops is dialled again', () => {
  const { sockets, receive } = dialled();
  receive({ type: 'heartbeat' });

  jest.advanceTimersByTime(7000);

  expect(sockets).toHaveLength(2);
});

test('a call that was never answered is given up within half a minute', () => {
  const { onGaveUp } = dialled();

  jest.advanceTimersByTime(30_000);

  expect(onGaveUp).toHaveBeenCalledTimes(1);
});

test('a call that was answered is tried for as long as the server would wait', () => {
  const { receive, onGaveUp } = dialled();
  receive({ type: 'heartbeat' });

  jest.advanceTimersByTime(119_000);
  expect(onGaveUp).not.toHaveBeenCalled();
  jest.advanceTimersByTime(10_000);
  expect(onGaveUp).toHaveBeenCalledTimes(1);
});

test('a socket that is closed between two tries does not dial again', () => {
  const { socket, sockets } = dialled();
  sockets[0].close();

  socket.close();
  jest.advanceTimersByTime(10_000);

  expect(sockets).toHaveLength(1);
});

test("a newer server's unknown message is passed over", () => {
  const { receive, onMessage } = dialled();

  receive({ type: 'weather' });

  expect(onMessage).not.toHaveBeenCalled();
});
