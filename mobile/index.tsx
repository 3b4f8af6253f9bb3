import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';
import { startMonitoring } from './src/device/monitoring.ts';
import { phoneDevice } from './src/device/phone-device.ts';
import { revenueCatStore } from './src/device/revenuecat-store.ts';
import type { ReleaseSettings } from './release-settings.ts';
import { Root } from './src/root.tsx';

const { config, revenueCatKeys, sentryDsn } = Constants.expoConfig?.extra as ReleaseSettings;

void SplashScreen.preventAutoHideAsync();
const device = phoneDevice({
  reportError: startMonitoring(sentryDsn),
  store: revenueCatStore(Platform.OS === 'ios' ? revenueCatKeys.ios : revenueCatKeys.android),
});

registerRootComponent(() => <Root device={device} config={config} />);
