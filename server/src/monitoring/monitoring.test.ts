import { expect, test, vi } from 'vitest';
import { MonitoringSettings, NO_MONITORING, startMonitoring } from './monitoring.ts';

vi.mock('@sentry/node', () => {
  throw new Error('Sentry was loaded');
});

test('without a DSN, Sentry is not even loaded', async () => {
  expect(await startMonitoring(MonitoringSettings.parse({}))).toBe(NO_MONITORING);
});
