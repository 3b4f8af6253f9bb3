import { runUntilSignal } from '../../server/src/process.ts';
import { startDevBackend, type DevBackend } from './dev-backend.ts';
import { humanPace } from './models/pace.ts';

function describe({ url, host, settings: { gemini, compatible } }: DevBackend): string {
  const lines = [
    `Dev backend: ${url}`,
    `  Models:  ${gemini ? 'Gemini' : 'stand-in, with sample answers. Set GEMINI_API_KEY for real ones.'}`,
    compatible &&
      `  Text:    ${compatible.TEXT_MODEL} at ${new URL(compatible.TEXT_BASE_URL).host}`,
    '  Billing: stand-in, where every purchase is free.',
    host === '127.0.0.1' &&
      '  Only this computer can reach it. To let a phone in, set HOST=0.0.0.0 on a network you trust.',
  ];
  return lines.filter(Boolean).join('\n');
}

await runUntilSignal(async () => {
  const backend = await startDevBackend({ DRAIN_SECONDS: '1', ...process.env }, humanPace);
  console.log(describe(backend));
  return backend.stop;
});
