import pLimit from 'p-limit';

const AT_ONCE = 4;

/** Works on a few items at a time and yields the results in order. A failure stops the rest. */
export async function* fewAtATime<Item, Result>(
  items: Item[],
  jobSignal: AbortSignal,
  work: (item: Item, signal: AbortSignal) => Promise<Result>,
): AsyncGenerator<Result> {
  const limit = pLimit(AT_ONCE);
  const leaving = new AbortController();
  const signal = AbortSignal.any([jobSignal, leaving.signal]);
  const results = items.map((item) =>
    limit(() => {
      signal.throwIfAborted();
      return work(item, signal);
    }),
  );
  const allEnded = Promise.allSettled(results);
  try {
    for (const result of results) yield await result;
  } finally {
    leaving.abort();
    await allEnded;
  }
}
