import type { Config } from './src/api/config.ts';

export interface ReleaseSettings {
  config: Config;
  revenueCatKeys: { ios: string; android: string };
  sentryDsn?: string;
}
