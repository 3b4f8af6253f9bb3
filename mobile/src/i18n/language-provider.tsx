import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { FormatContext } from './format.ts';
import type { AppLocale } from './locale.ts';
import { openLanguage } from './open-language.ts';

/** Shows its children once the language has loaded, and keeps them while the next one loads. */
export function LanguageProvider({ locale, children }: { locale: AppLocale; children: ReactNode }) {
  const [{ uses24hourClock }] = useCalendars();
  const { data: language } = useQuery({
    queryKey: ['language', locale, uses24hourClock],
    queryFn: () => openLanguage(locale, uses24hourClock),
    placeholderData: keepPreviousData,
    networkMode: 'always',
    staleTime: Infinity,
    throwOnError: true,
  });
  if (!language) return null;
  return (
    <I18nextProvider i18n={language.i18n}>
      <FormatContext value={language.format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
