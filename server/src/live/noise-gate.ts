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
export function noiseGate(listener: Listener): Listener {
  const held: LiveEvent[] = [];
  const passed = new Set<LiveEvent['type']>();

  function pass(event: LiveEvent) {
    passed.add(event.type);
    listener(event);
  }

  function hear(event: LiveEvent & { type: 'heard' }) {
    const text = event.text.replace(SOUND_LABEL, '');
    const isSpeech = passed.has('heard') ? text !== '' : WORD.test(text);
    if (isSpeech) [{ ...event, text }, ...held.splice(0)].forEach(pass);
  }

  function endTurn() {
    // A clatter, or the speaker going on, only puts the reply off. It still belongs to this turn.
    if (passed.delete('interrupted') && !passed.has('reply')) {
      pass({ type: 'heard', text: ' ' });
      return;
    }
    listener({ type: 'turn_end' });
    passed.clear();
    held.length = 0;
  }

  return (event) => {
    if (event.type === 'heard') hear(event);
    else if (event.type === 'turn_end') endTurn();
    else if (passed.has('heard') || event.type === 'blocked') pass(event);
    else if (event.type !== 'interrupted' && held.length < MOST_HELD_EVENTS) held.push(event);
  };
}
