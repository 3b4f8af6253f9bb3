import { vi } from 'vitest';
import { fakeModels } from '../../dev/server/models/fake-models.ts';
import { instantPace } from '../../dev/server/models/pace.ts';
import { testClock } from './clock.ts';
import { modelCall } from './loopback-provider.ts';

/** What a tool runs with: the fake models, apart from the capabilities given in `models`. */
export function toolContext({ models, ...overrides } = {}) {
  return {
    ...modelCall(),
    models: { ...fakeModels(instantPace), ...models },
    progress: { stage: vi.fn(), text: vi.fn(), part: vi.fn() },
    operation: { recall: vi.fn(), remember: vi.fn() },
    language: 'en',
    now: testClock().now,
    ...overrides,
  };
}

/** A text model that gives these replies in order and then repeats the last. A string is a whole answer. */
export function scriptedText(...replies) {
  const requests = [];
  return {
    requests,
    async write(request) {
      const scripted = replies[requests.length] ?? replies.at(-1);
      requests.push(request);
      if (scripted instanceof Error) throw scripted;
      const reply = typeof scripted === 'string' ? { finish: 'stop', text: scripted } : scripted;
      request.onText?.(reply.text);
      return reply;
    },
  };
}
