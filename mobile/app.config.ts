import { withSentry } from '@sentry/react-native/expo';
import type { ExpoConfig } from 'expo/config';
import { createRunOncePlugin, type ConfigPlugin } from 'expo/config-plugins';
import { withContentFreeCrashReports } from './native/crash-reports.ts';
import { nativeConfig } from './native/native-config.ts';
import { withSmallBundle } from './native/small-bundle.ts';
import { readBuildSettings, ReleaseSettings, type ReleaseExtra } from './release-settings.ts';

// Prebuild applies expo-dev-client's plugin if any workspace has it, unless one of that name has run.
const withoutDevClient: ConfigPlugin = createRunOncePlugin((config) => config, 'expo-dev-client');

export default function releaseConfig(): ExpoConfig {
  const settings = readBuildSettings(ReleaseSettings);
  const extra: ReleaseExtra = {
    config: {
      backendUrl: settings.BACKEND_URL,
      termsUrl: settings.TERMS_URL,
      privacyUrl: settings.PRIVACY_URL,
      supportUrl: settings.SUPPORT_URL,
    },
    revenueCatKeys: { ios: settings.REVENUECAT_IOS_KEY, android: settings.REVENUECAT_ANDROID_KEY },
    sentryDsn: settings.SENTRY_DSN,
  };
  const shared = nativeConfig(settings, {
    name: 'Multi Tool AI',
    appId: settings.APP_ID,
    assets: './assets',
    allowsLocalHttp: false,
    extra,
  });
  const config = withSmallBundle(withoutDevClient(shared));

  // Sentry's plugin uploads source maps, and fails a build that has nowhere to send them.
  if (!settings.SENTRY_DSN) return config;
  return withSentry(withContentFreeCrashReports(config, settings.SENTRY_DSN), {
    organization: settings.SENTRY_ORG,
    project: settings.SENTRY_PROJECT,
  });
}
