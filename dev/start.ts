import concurrently from 'concurrently';

console.log(`
Browser preview   http://localhost:8082   with stand-ins for the phone and the store
Metro for a phone port 8081               with a stand-in for the store
`);

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev:server' },
    { name: 'phone', command: 'npm start --workspace dev/phone' },
    { name: 'preview', command: 'npm start --workspace dev/preview' },
  ],
  { killOthersOn: ['success', 'failure'] },
);
// Whichever of the three failed has already said why.
await result.catch(() => (process.exitCode = 1));
