import type { Database } from './database.ts';

/** The end of the window that holds `now`. Windows follow the UTC clock, on every instance. */
export function windowEnd(now: Date, windowMs: number): Date {
  return new Date((Math.floor(now.getTime() / windowMs) + 1) * windowMs);
}

/** Adds to a count that all instances share, and returns its total for the window. */
export async function countUp(
  db: Database,
  { name, amount, resetsAt }: { name: string; amount: number; resetsAt: Date },
): Promise<number> {
  const { count } = await db
    .insertInto('counters')
    .values({ key: `${name}:${resetsAt.getTime()}`, count: amount, resetsAt })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet((eb) => ({ count: eb('counters.count', '+', amount) })),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export async function deleteOldCounters(db: Database, now: Date): Promise<void> {
  await db.deleteFrom('counters').where('resetsAt', '<', now).execute();
}
