import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Under the default, `singleTask`, Google Play cancels a purchase when the buyer comes back from
 * approving it in a banking app.
 */
export const withPurchaseSafeLaunchMode: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const activity = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    activity.$['android:launchMode'] = 'singleTop';
    return manifest;
  });
