import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';
import { useEffect, useState, type ReactNode } from 'react';
import { ApiContext } from './api/api.ts';
import { ConfigContext, type Config } from './api/config.ts';
import { DeviceContext, useDevice, type Device } from './device/device.ts';
import { CrashScreen } from './features/shell/crash-screen.tsx';
import { LanguageProvider } from './i18n/language-provider.tsx';
import { resolveLocale, type AppLocale } from './i18n/locale.ts';
import { JobTrackerContext } from './jobs/tracker.ts';
import { createQueryClient, openServices } from './services.ts';
import { LANGUAGE } from './storage/settings.ts';
import { StorageContext, useStorage } from './storage/storage.ts';
import { useKept } from './storage/use-kept.ts';
import { InterfaceProvider } from './ui/interface-provider.tsx';

export interface ProvidersProps {
  device: Device;
  config: Config;
  children: ReactNode;
}

export function Providers({ device, config, children }: ProvidersProps) {
  const [queries] = useState(createQueryClient);
  const systemLocale = resolveLocale('system', useLocales());
  const {
    data: services,
    error,
    refetch,
  } = useQuery(
    {
      queryKey: ['services'],
      queryFn: () => openServices(device, config, queries),
      networkMode: 'always',
      staleTime: 'static',
    },
    queries,
  );
  useEffect(() => () => services?.tracker.close(), [services]);

  return (
    <QueryClientProvider client={queries}>
      <DeviceContext value={device}>
        {error && (
          <Interface locale={systemLocale}>
            <CrashScreen error={error} retry={refetch} />
          </Interface>
        )}
        {services && (
          <ConfigContext value={config}>
            <StorageContext value={services.storage}>
              <ApiContext value={services.api}>
                <JobTrackerContext value={services.tracker}>
                  <InChosenLanguage>{children}</InChosenLanguage>
                </JobTrackerContext>
              </ApiContext>
            </StorageContext>
          </ConfigContext>
        )}
      </DeviceContext>
    </QueryClientProvider>
  );
}

function InChosenLanguage({ children }: { children: ReactNode }) {
  const { layout } = useDevice();
  const storage = useStorage();
  const locale = resolveLocale(useKept(LANGUAGE)[0], useLocales());
  const { direction } = locale;

  useEffect(() => {
    // Queued behind the database's writes, so that the choice and all drafts are on disk first.
    if (direction !== layout.direction) void storage.read(() => layout.reloadAs(direction));
  }, [direction, layout, storage]);

  return <Interface locale={locale}>{children}</Interface>;
}

function Interface({ locale, children }: { locale: AppLocale; children: ReactNode }) {
  const { layout, reportError } = useDevice();
  return (
    <LanguageProvider locale={locale}>
      <InterfaceProvider direction={layout.direction} reportError={reportError}>
        {children}
      </InterfaceProvider>
    </LanguageProvider>
  );
}
