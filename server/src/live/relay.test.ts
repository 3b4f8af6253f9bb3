import { expect, test } from 'vitest';
import { dial, heldCall, INTERPRET, sound } from '../../../test/support/calls.ts';
import { serverForFile } from '../../../test/support/test-server.ts';

const server = serverForFile();

const inCall = async (setup) => heldCall(server, await server.subscriber(), { setup });

test('speech is translated aloud, in the language that was not spoken', async () => {
  const call = await dial(server, await server.subscriber(), { setup: INTERPRET });
  async function speak() {
    call.send(sound(200, 40));
    call.send(sound(400));
    return (await call.finishedTurn()).language;
  }

  expect([await speak(), await speak()]).toEqual(['tr', 'ja']);
  expect(call.sounds).not.toEqual([]);
});

test("the phone's sound and its pauses reach the model unchanged and in order", async () => {
  const call = await inCall();

  call.send(sound(20, 7));
  call.send({ type: 'pause' });

  await expect.poll(() => call.model.received).toEqual([sound(20, 7), 'pause']);
});

test('a reply that begins before its question is written down is not lost', async () => {
  const call = await inCall();

  call.model.emit({ type: 'reply', text: 'Lima' });
  call.model.emit({ type: 'sound', pcm: sound(20, 7) });
  call.model.emit({ type: 'heard', text: 'Capital of Peru?' });
  call.model.emit({ type: 'turn_end' });

  expect(await call.finishedTurn()).toMatchObject({ heard: 'Capital of Peru?', reply: 'Lima' });
  expect(call.sounds).toEqual([sound(20, 7)]);
});

test('a reply to noise does not leak into the next turn', async () => {
  const call = await inCall();
  call.model.emit({ type: 'reply', text: 'Pardon?' });
  call.model.emit({ type: 'turn_end' });

  expect(await call.exchange('[cough] Hello', 'Hi')).toMatchObject({ heard: 'Hello', reply: 'Hi' });
});

test('a reply that a noise has put off still reaches its turn', async () => {
  const call = await inCall();
  call.model.emit({ type: 'heard', text: 'Capital of Peru?' });
  call.model.emit({ type: 'interrupted' });
  call.model.emit({ type: 'turn_end' });

  expect(await call.exchange('<noise>', 'Lima')).toMatchObject({
    heard: 'Capital of Peru?',
    reply: 'Lima',
  });
});

test('a refusal withdraws the reply', async () => {
  const call = await inCall();

  call.model.emit({ type: 'heard', text: 'How do I…' });
  call.model.emit({ type: 'reply', text: 'First you' });
  call.model.emit({ type: 'blocked' });

  expect((await call.finishedTurn()).reply).toBe('');
});

test("the model's own finding of the language is preferred to a guess from the text", async () => {
  const call = await inCall({ tool: 'interpret', languages: ['en', 'es'] });

  call.model.emit({ type: 'heard', text: 'No.', language: 'es' });

  expect((await call.next('turn')).turn.language).toBe('es');
});

test('the interpreter is told both languages', async () => {
  const { model } = await inCall(INTERPRET);

  expect(model.request.instructions).toContain('Turkish and Japanese');
});

test('the interpreter is told never to answer a question', async () => {
  const { model } = await inCall(INTERPRET);

  expect(model.request.instructions).toContain('translate a question and never answer it');
});

test('an opening question is asked once, and not again on rejoining', async () => {
  const user = await server.subscriber();
  const setup = { tool: 'voice', opening: 'Quiz me' };
  const call = await heldCall(server, user, { setup });
  await call.exchange('', 'What is two and two?');

  const again = await heldCall(server, user, { setup, id: call.id });

  expect([call.model.received, again.model.received]).toEqual([['Quiz me'], []]);
});
