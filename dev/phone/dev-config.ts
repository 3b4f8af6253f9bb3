import Constants from 'expo-constants';
import type { Config } from '../../mobile/src/api/config.ts';

/** The dev backend runs on the machine that serves the bundle. */
export function devConfig(hostname: string): Config {
  const { backendPort } = Constants.expoConfig?.extra as { backendPort: string };
  return {
    backendUrl: `http://${hostname}:${backendPort}`,
    termsUrl: 'https://example.org/terms',
    privacyUrl: 'https://example.org/privacy',
    supportUrl: 'mailto:support@example.org',
  };
}
