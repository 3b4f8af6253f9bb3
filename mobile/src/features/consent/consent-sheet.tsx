import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../account/legal-links.tsx';
import { useAccount } from '../../account/use-account.ts';
import { CONSENTED_PROVIDERS } from '../../storage/settings.ts';
import { useStorage } from '../../storage/storage.ts';
import { Button } from '../../ui/button.tsx';
import { Points } from '../../ui/points.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';

export function ConsentSheet() {
  const { t } = useTranslation();
  const { values } = useStorage();
  const providers = useAccount()?.modelProviders ?? [];

  function agree() {
    const saved = values.set(CONSENTED_PROVIDERS, providers);
    router.back();
    return saved;
  }

  return (
    <Sheet title={t('consent.title')}>
      <Text>{t('consent.detail', { providers: providers.join(t('common.listSeparator')) })}</Text>
      <Points points={[t('consent.erased'), t('consent.mistakes'), t('consent.withdraw')]} />
      <Button label={t('consent.agree')} onPress={agree} />
      <Button kind="soft" label={t('common.notNow')} onPress={() => router.back()} />
      <LegalLinks />
    </Sheet>
  );
}
