import { EventEmitter, on } from 'node:events';

export const question = (text = 'Why is the sky blue?') => ({ messages: [{ role: 'user', text }] });

/** A text model that the test speaks for: `const call = await text.nextCall(); call.say('Hi')`. */
export function heldText() {
  const emitter = new EventEmitter();
  const calls = on(emitter, 'call');
  return {
    nextCall: async () => (await calls.next()).value[0],
    write: (request, { signal }) =>
      new Promise((resolve, reject) => {
        let text = '';
        emitter.emit('call', {
          request,
          signal,
          say(addition) {
            text += addition;
            request.onText?.(addition);
          },
          finish: (finish = 'stop') => resolve({ finish, text }),
          fail: (error = new Error('The provider hung up')) => reject(error),
        });
      }),
  };
}

/** Starts a chat whose answer waits for the test. Returns its stream, with the model's side as `call`. */
export async function heldChat(server, user) {
  const text = heldText();
  server.useModels({ text });
  const stream = await user.on(server).streamJob('chat', question());
  return { ...stream, call: await text.nextCall() };
}
