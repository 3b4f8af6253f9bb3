/** Every kind of fault. A run in which one never struck has not shown what it claims to. */
export const FAULTS = {
  kill: 'server killed',
  cut: 'database connection cut',
  outage: 'database connection refused',
  lostReply: 'database reply lost',
  stall: 'provider stalled',
  failure: 'provider failed',
  breakOff: 'provider broke off after its output',
  droppedCall: 'provider dropped a call',
  rateLimit: 'provider rate-limited',
  refusedWrite: 'media store refused a write',
  tornWrite: 'media store took half a file',
  hangUp: 'phone hung up and sent again',
  twice: 'phone sent to both servers at once',
  cancel: 'phone canceled',
};
