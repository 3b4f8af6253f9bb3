import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import type { ReleaseExtra } from './release-settings.ts';
import { lazyStore } from './src/device/lazy-adapters.tsx';
import { startMonitoring } from './src/device/monitoring.ts';
import { phoneDevice } from './src/device/phone-device.ts';
import { Root } from './src/root.tsx';

const { config, revenueCatKeys, sentryDsn } = Constants.expoConfig?.extra as ReleaseExtra;

const { reportError, reportStarted } = startMonitoring(sentryDsn);
void SplashScreen.preventAutoHideAsync();
const store = lazyStore(Platform.OS === 'ios' ? revenueCatKeys.ios : revenueCatKeys.android);
const device = phoneDevice({ store, reportError });

registerRootComponent(function App() {
  useEffect(() => reportStarted(), []);
  return <Root device={device} config={config} />;
});
