import { fakeCallAudio } from '../../test/fake-call-audio.ts';
import { takeTurns } from './turn-taking.ts';

const reply = (milliseconds, sample = 8000) =>
  new Int16Array(24 * milliseconds).fill(sample).buffer;

async function onTheLine() {
  const audio = fakeCallAudio({ claim: async () => jest.fn() });
  const events = {
    onSpeech: jest.fn(),
    onPause: jest.fn(),
    onSpeaking: jest.fn(),
    onLevel: jest.fn(),
  };
  const turns = takeTurns(audio, events);
  await turns.open();
  return { audio, turns, ...events };
}

test('the microphone is sent as 16-bit samples', async () => {
  const { audio, onSpeech } = await onTheLine();

  audio.hear(100);

  expect(new Int16Array(onSpeech.mock.lastCall[0])).toEqual(new Int16Array(1600).fill(8191));
});

test('a reply that comes back through the microphone is not sent', async () => {
  const { audio, turns, onSpeech } = await onTheLine();

  turns.play(reply(2000));
  audio.hear(2000);

  expect(onSpeech).not.toHaveBeenCalled();
});

test('listening resumes only once the echo of a reply has died away', async () => {
  const { audio, turns, onSpeech } = await onTheLine();
  turns.play(reply(200));
  audio.finishPlaying();

  audio.hear(500);

  expect(onSpeech).toHaveBeenCalledTimes(1);
});

test('the level follows the part of a reply that is being played, not the one that has just come', async () => {
  const { audio, turns, onLevel } = await onTheLine();
  turns.play(reply(100, 0));
  turns.play(reply(100, 16000));
  turns.play(reply(100, 0));

  audio.finishPlaying();

  expect(onLevel.mock.calls.flat()).toEqual([1, 0, 0]);
});

test('a line that is closed while it is still opening leaves the microphone off', async () => {
  const { audio, turns } = await onTheLine();
  await turns.close();

  await Promise.all([turns.open(), turns.close()]);

  expect(audio.isOpen()).toBe(false);
});
