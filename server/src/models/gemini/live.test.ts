import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { loopbackLive, SET_UP } from '../../../../test/support/loopback-live.ts';

// These messages are written from the SDK's types. No recording holds a goAway or a refusal.
const handle = (newHandle) => ({ sessionResumptionUpdate: { newHandle, resumable: true } });
const GO_AWAY = { goAway: { timeLeft: '50s' } };
const REPLY = { serverContent: { outputTranscription: { text: 'Once upon' } } };
const TURN_END = { serverContent: { turnComplete: true } };
const CRASH = { code: 1011, reason: 'Internal error' };

const setupOf = (provider, index) => provider.connections[index]?.received[0]?.setup;

describe('setting up', () => {
  test('a call asks for safety filters, both transcripts, compression and resumption', async () => {
    const provider = await loopbackLive([SET_UP]);

    await provider.connect({ languages: ['tr', 'ja'] });

    expect(setupOf(provider, 0)).toMatchObject({
      model: 'models/gemini-live-1',
      safetySettings: { length: 4 },
      inputAudioTranscription: { languageCodes: ['tr', 'ja'] },
      outputAudioTranscription: {},
      contextWindowCompression: { triggerTokens: '5000', slidingWindow: {} },
      sessionResumption: {},
    });
  });

  test('earlier turns are given as history, which the model does not answer', async () => {
    const provider = await loopbackLive([SET_UP]);

    await provider.connect({ earlierTurns: [{ heard: 'Capital of Peru?', reply: 'Lima' }] });

    expect(setupOf(provider, 0).historyConfig).toEqual({ initialHistoryInClientContent: true });
    await expect
      .poll(() => provider.connections[0].received[1]?.clientContent.turns)
      .toEqual([
        { role: 'user', parts: [{ text: 'Capital of Peru?' }] },
        { role: 'model', parts: [{ text: 'Lima' }] },
      ]);
  });

  test('a rate limit is tried once more, and is then busy', async () => {
    const provider = await loopbackLive([{ code: 1011, reason: 'You exceeded your quota' }]);

    await expect(provider.connect()).rejects.toMatchObject({ code: 'busy' });
    expect(provider.connections).toHaveLength(2);
  });

  test("an error holds neither the key nor the provider's words", async () => {
    const provider = await loopbackLive([{ code: 1007, reason: 'test-key is not valid' }]);

    await expect(provider.connect()).rejects.toThrow(/^Gemini closed the call with code 1007$/);
  });

  test('a call that ends during set-up closes its connection', async () => {
    const provider = await loopbackLive([]);
    const connecting = provider.connect();
    await expect.poll(() => setupOf(provider, 0)).toBeDefined();

    provider.endCall();

    await expect(connecting).rejects.toThrow();
    await expect.poll(() => provider.connections[0].socket.readyState).toBe(WebSocket.CLOSED);
  });
});

test.each([
  ['sound', 'hear', { audio: { mimeType: 'audio/pcm;rate=16000', data: 'AQI=' } }],
  ['a pause', 'pause', { audioStreamEnd: true }],
])("%s is sent in the provider's form", async (_, method, realtimeInput) => {
  const provider = await loopbackLive([SET_UP]);
  const session = await provider.connect();

  session[method](Buffer.from([1, 2]));

  await expect.poll(() => provider.connections[0].received[1]).toEqual({ realtimeInput });
});

test('a turn that ends for safety is blocked', async () => {
  const serverContent = { turnComplete: true, turnCompleteReason: 'GENERATED_AUDIO_SAFETY' };
  const provider = await loopbackLive([SET_UP, { serverContent }]);

  const { events } = await provider.connect();

  await expect.poll(() => events).toEqual([{ type: 'blocked' }]);
});

describe("outliving the provider's connections", () => {
  test('on goAway the session moves to a new connection with the latest handle', async () => {
    const provider = await loopbackLive([SET_UP, handle('a'), handle('b')], [SET_UP]);
    await provider.connect();

    provider.connections[0].send(GO_AWAY);

    await expect.poll(() => setupOf(provider, 1)?.sessionResumption).toEqual({ handle: 'b' });
  });

  test('a reply under way finishes before the move', async () => {
    const provider = await loopbackLive([SET_UP, handle('before')], [SET_UP]);
    await provider.connect();

    [REPLY, GO_AWAY, REPLY, TURN_END, handle('after')].forEach(provider.connections[0].send);

    await expect.poll(() => setupOf(provider, 1)?.sessionResumption).toEqual({ handle: 'after' });
  });

  test('what is said during the move reaches the new connection', async () => {
    const provider = await loopbackLive([SET_UP, handle('a')], []);
    const session = await provider.connect();
    provider.connections[0].send(GO_AWAY);
    await expect.poll(() => setupOf(provider, 1)).toBeDefined();

    session.hear(Buffer.from([1, 2]));
    provider.connections[1].send(SET_UP);

    await expect.poll(() => provider.connections[1].received[1]).toHaveProperty('realtimeInput');
  });

  test('a connection lost in mid-reply ends that turn, and the session resumes', async () => {
    const provider = await loopbackLive([SET_UP, handle('a'), REPLY], [SET_UP, REPLY]);
    const { events } = await provider.connect();

    provider.connections[0].send(CRASH);

    await expect.poll(() => events.map(({ type }) => type)).toEqual(['reply', 'turn_end', 'reply']);
  });

  test('an unreadable message costs only its connection', async () => {
    const provider = await loopbackLive([SET_UP]);
    await provider.connect();

    provider.connections[0].socket.send('<html>');

    await expect.poll(() => provider.connections.length).toBe(2);
  });

  test('a connection that answers no ping is replaced', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => vi.useRealTimers());
    const provider = await loopbackLive([SET_UP]);
    await provider.connect();

    vi.advanceTimersByTime(30_000);

    await expect.poll(() => provider.connections.length).toBe(2);
  });

  test('connections that keep breaking fail the call', async () => {
    const provider = await loopbackLive([SET_UP, CRASH]);

    const { failures } = await provider.connect();

    await expect.poll(() => failures).toMatchObject([{ code: 'failed' }]);
  });
});
