import { randomUUID } from 'node:crypto';

/** A job of the user's for `openJob`, which no tool will run. */
export const newJob = (user, details) => ({
  id: randomUUID(),
  userId: user.id,
  tool: 'chat',
  language: 'en',
  costCredits: 1,
  status: 'running',
  ...details,
});
