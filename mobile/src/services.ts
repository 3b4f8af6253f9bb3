import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { refreshAccount, startNewAccount } from './account/account.ts';
import { createApi } from './api/api.ts';
import type { Config } from './api/config.ts';
import { createIdentity } from './api/identity.ts';
import type { Device } from './device/device.ts';
import { resolveLocale } from './i18n/locale.ts';
import { removeLeftovers } from './jobs/delete-history.ts';
import { createJobTracker } from './jobs/tracker.ts';
import { LANGUAGE } from './storage/settings.ts';
import { openStorage } from './storage/storage.ts';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { retry: 1, retryDelay: 500 },
      // A purchase that was tapped offline must fail, not go through later by surprise.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Opens what lives as long as the app does. */
export async function openServices(device: Device, { backendUrl }: Config, queries: QueryClient) {
  const storage = await openStorage(device, queries);
  await followDevice(device);

  const locale = () => resolveLocale(storage.values.get(LANGUAGE), getLocales()).tag;
  const onRegistered = () => startNewAccount(storage.values);
  const identity = createIdentity({ backendUrl, secrets: device.secrets, locale, onRegistered });
  const api = createApi(backendUrl, identity, device.files);
  const tracker = createJobTracker({
    api,
    storage,
    locale,
    refreshAccount: () => refreshAccount(queries),
    reportError: device.reportError,
  });
  removeLeftovers(storage).catch(device.reportError);
  return { storage, api, tracker };
}

/** Has queries run again when the phone reconnects, and when the app comes to the front. */
async function followDevice({ connectivity }: Device): Promise<void> {
  onlineManager.setOnline(await connectivity.isConnected());
  onlineManager.setEventListener(connectivity.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
