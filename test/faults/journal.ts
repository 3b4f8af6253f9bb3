import { EventEmitter, once } from 'node:events';

/** What happened in a run: the servers' log lines and the run's own notes, by their message. */
export function openJournal() {
  const kept = new Map();
  const events = new EventEmitter();
  const all = (message) => kept.get(message) ?? [];

  function note(message, fields) {
    if (!kept.has(message)) kept.set(message, []);
    const entry = { time: Date.now(), ...fields };
    all(message).push(entry);
    events.emit(message, entry);
  }

  return {
    all,
    note,
    struck: (fault) => note('struck', { fault }),
    next: async (message, signal) => (await once(events, message, { signal }))[0],
  };
}
