import { getSentryExpoConfig } from '@sentry/react-native/metro.js';

/** Expo's defaults, with the ids by which Sentry matches a stack trace to its source map. */
export function phoneMetroConfig(projectFolder) {
  const config = getSentryExpoConfig(projectFolder, {
    includeWebReplay: false,
    includeWebFeedback: false,
    injectReleaseForWeb: false,
  });
  // A module runs when it is first used. A release exempts any that leads to a side effect.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });
  return config;
}
