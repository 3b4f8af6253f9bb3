import { StartupError } from './errors.ts';

/** Runs an entry point. `start` returns the way to stop, which SIGTERM and Ctrl-C then call. */
export async function runUntilSignal(start: () => Promise<() => Promise<void>>): Promise<void> {
  // Not `once`: npm passes on a signal that the terminal has already sent.
  const signaled = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  try {
    const stop = await Promise.race([start(), signaled.then(() => undefined)]);
    await signaled;
    await stop?.();
    process.exit(0);
  } catch (error) {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  }
}
