import { expect } from 'vitest';

export const eventually = (read) => expect.poll(read, { timeout: 15_000 });
