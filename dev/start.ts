import { networkInterfaces } from 'node:os';
import concurrently from 'concurrently';

const lan = Object.values(networkInterfaces())
  .flat()
  .find((address) => address?.family === 'IPv4' && !address.internal);

console.log(`
Browser preview:   http://localhost:8082, with stand-ins for the phone and the store
Metro for a phone: http://${lan?.address ?? 'localhost'}:8081, with a stand-in for the store
                   It needs a development build: see docs/releasing.md.
`);

// Otherwise code that loads on first use would come from Metro, and exports would fail offline.
process.env.EXPO_NO_METRO_LAZY = '1';

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run --silent dev:server' },
    { name: 'phone', command: 'npm start --silent --workspace dev/phone' },
    { name: 'preview', command: 'npm start --silent --workspace dev/preview' },
  ],
  { killOthersOn: ['success', 'failure'] },
);
// Whichever of the three failed has already said why.
await result.catch(() => (process.exitCode = 1));
