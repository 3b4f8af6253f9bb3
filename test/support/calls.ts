import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { CALL, ServerMessage } from '@multitool/contract';
import { expect, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';

const VOICE = { tool: 'voice' };
export const INTERPRET = { tool: 'interpret', languages: ['tr', 'ja'] };

export const sound = (milliseconds, loudness = 0) => Buffer.alloc(32 * milliseconds, loudness);

/** A phone's socket, before its first message. It answers no ping unless `autoPong` is set. */
export async function openSocket(server, { autoPong = false } = {}) {
  const socket = new WebSocket(server.url + CALL.path, { autoPong });
  const messages = [];
  const sounds = [];
  let read = 0;
  socket.on('message', (data, isBinary) =>
    isBinary ? sounds.push(data) : messages.push(ServerMessage.parse(JSON.parse(data))),
  );
  const closed = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');

  return {
    socket,
    sounds,
    closed,
    send: (message) => socket.send(Buffer.isBuffer(message) ? message : JSON.stringify(message)),
    drop: () => socket.terminate(),
    /** Reads up to the next message of a type, and returns it. */
    async next(type, matches = () => true) {
      const find = () => messages.slice(read).find((one) => one.type === type && matches(one));
      await expect.poll(find, { interval: 10, message: `no "${type}" came` }).toBeDefined();
      const found = find();
      read = messages.indexOf(found) + 1;
      return found;
    },
  };
}

/** Starts a call, or rejoins the one with this `id`. */
export async function dial(server, user, { id = randomUUID(), setup = VOICE, ...options } = {}) {
  const phone = await openSocket(server, options);
  phone.send({ type: 'start', token: user.token, id, setup });
  return {
    ...phone,
    id,
    finishedTurn: async () => (await phone.next('turn', ({ finished }) => finished)).turn,
    hangUp() {
      phone.send({ type: 'end' });
      return phone.next('ended');
    },
  };
}

/** A call that is ready, with a `model` that the test speaks for. */
export async function heldCall(server, user, options) {
  const model = { received: [] };
  server.useModels({
    live: {
      async connect(request, call) {
        Object.assign(model, call, { request, emit: request.onEvent, fail: request.onFailure });
        const receive = (input = 'pause') => model.received.push(input);
        return { hear: receive, read: receive, pause: receive };
      },
    },
  });
  const phone = await dial(server, user, options);
  const { turns: earlierTurns } = await phone.next('ready');

  return {
    ...phone,
    model,
    earlierTurns,
    /** One whole turn, which the server has saved when this returns. */
    async exchange(heard = 'Merhaba', reply = 'こんにちは') {
      model.emit({ type: 'heard', text: heard });
      model.emit({ type: 'reply', text: reply });
      model.emit({ type: 'turn_end' });
      const turn = await phone.finishedTurn();
      const savedTurns = async () => (await user.on(server).job(phone.id)).output?.turns;
      await expect.poll(savedTurns).toContainEqual(turn);
      return turn;
    },
    /** Lets time pass, then sends a frame as a phone that is still there would. */
    goOnAfter(duration) {
      server.clock.advance(duration);
      phone.send(sound(20));
    },
  };
}
