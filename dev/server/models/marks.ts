import { setTimeout as sleep } from 'node:timers/promises';
import { providerError } from '../../../server/src/models/provider-errors.ts';

const SLOW_MS = 20_000;

/** Acts on `#slow`, `#fail`, `#busy` and `#refuse` in a prompt, and returns how the reply ends. */
export async function obeyMarks(prompt: string, signal: AbortSignal): Promise<'stop' | 'blocked'> {
  if (prompt.includes('#slow')) await sleep(SLOW_MS, undefined, { signal });
  if (prompt.includes('#fail')) throw providerError(500);
  if (prompt.includes('#busy')) throw providerError(429);
  return prompt.includes('#refuse') ? 'blocked' : 'stop';
}
