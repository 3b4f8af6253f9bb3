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
  let turn = newTurn();

  function pass(event: LiveEvent) {
    if (event.type === 'reply') turn.hasReply = true;
    if (event.type === 'interrupted') turn.isInterrupted = true;
    listener(event);
  }

  function hold(event: LiveEvent) {
    if (event.type !== 'interrupted' && turn.held.length < MOST_HELD_EVENTS) turn.held.push(event);
  }

  function hear(event: LiveEvent & { type: 'heard' }) {
    const text = event.text.replace(SOUND_LABEL, '');
    turn.hasWords ||= WORD.test(text);
    if (!turn.hasWords || text === '') return;
    pass({ ...event, text });
    for (const held of turn.held.splice(0)) pass(held);
  }

  function endTurn() {
    // A clatter, or the speaker going on, only puts the reply off. It still belongs to this turn.
    if (turn.isInterrupted && !turn.hasReply) {
      turn.isInterrupted = false;
      pass({ type: 'heard', text: ' ' });
    } else {
      pass({ type: 'turn_end' });
      turn = newTurn();
    }
  }

  return (event) => {
    if (event.type === 'heard') hear(event);
    else if (event.type === 'turn_end') endTurn();
    else if (turn.hasWords || event.type === 'blocked') pass(event);
    else hold(event);
  };
}

function newTurn() {
  const held: LiveEvent[] = [];
  return { held, hasWords: false, hasReply: false, isInterrupted: false };
}
