import type { LiveEvent } from '../models/live-model.ts';

// A transcriber writes a sound that is not speech as <noise> or [music].
const SOUND_LABEL = /<[^<>]*>|\[[^[\]]*\]/g;
const WORD = /[\p{L}\p{N}]/u;

// About a minute of a reply.
const MOST_HELD_EVENTS = 400;

type Listener = (event: LiveEvent) => void;

/**
 * Passes a turn on only once words have been heard in it. A model can take a fridge for a voice
 * and answer it, and such a turn is neither shown nor spoken.
 */
export function noiseGate(pass: Listener): Listener {
  let held: LiveEvent[] = [];
  let isSpeech = false;

  function hear(event: LiveEvent & { type: 'heard' }) {
    const text = event.text.replace(SOUND_LABEL, '');
    isSpeech ||= WORD.test(text);
    if (isSpeech) [{ ...event, text }, ...held.splice(0)].forEach(pass);
  }

  return (event) => {
    if (event.type === 'heard') hear(event);
    else if (isSpeech || event.type === 'blocked') pass(event);
    else if (held.length < MOST_HELD_EVENTS) held.push(event);

    if (event.type === 'turn_end') {
      held = [];
      isSpeech = false;
    }
  };
}
