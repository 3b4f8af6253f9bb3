import { hash } from 'node:crypto';

/** Chance that follows from its names alone, as in `dice(seed, 'job', 7)`. */
export function dice(...names) {
  let throws = 0;
  const next = () => hash('sha256', [...names, throws++].join(), 'buffer').readUInt32BE() / 2 ** 32;
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    oneIn: (count) => below(count) === 0,
    pick: (choices) => choices[below(choices.length)],
  };
}
