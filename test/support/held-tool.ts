import { EventEmitter, on } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { TOOLS } from '../../server/src/tools/tool-table.ts';

/** Lets a test play a tool. Each call gives its input and context, and `finish(output)`. */
export function heldTool(name) {
  const emitter = new EventEmitter();
  const calls = on(emitter, 'call');
  const run = vi.spyOn(TOOLS[name], 'run').mockImplementation((input, context) => {
    const { promise, resolve } = Promise.withResolvers();
    emitter.emit('call', { ...context, input, finish: (output) => resolve({ output }) });
    return promise;
  });
  onTestFinished(() => run.mockRestore());
  return { run, nextCall: async () => (await calls.next()).value[0] };
}
