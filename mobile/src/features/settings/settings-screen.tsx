import { LANGUAGE_NAMES } from '@multitool/contract';
import { router } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { LANGUAGE, VOICE } from '../../storage/settings.ts';
import { useKept } from '../../storage/use-kept.ts';
import { RowGroup } from '../../ui/card.tsx';
import { LinkRow } from '../../ui/row.tsx';
import { ScrollColumn, TabScreen } from '../../ui/screen.tsx';
import { PrivacySection } from './privacy-section.tsx';
import { SubscriptionSection } from './subscription-section.tsx';
import { appVersion } from './version.ts';

export function SettingsScreen() {
  const { t } = useTranslation();
  const [language] = useKept(LANGUAGE);
  const [voice] = useKept(VOICE);
  return (
    <TabScreen title={t('settings.title')}>
      <ScrollColumn>
        <RowGroup>
          <LinkRow
            icon={Globe}
            title={t('settings.language')}
            detail={
              language === 'system' ? t('settings.systemLanguage') : LANGUAGE_NAMES[language].own
            }
            onPress={() => router.push('/language')}
          />
          <LinkRow
            icon={Volume2}
            title={t('settings.voice')}
            detail={t(`settings.voices.${voice}`)}
            onPress={() => router.push('/reading-voice')}
          />
        </RowGroup>
        <SubscriptionSection />
        <PrivacySection />
        <RowGroup>
          <LinkRow
            icon={LifeBuoy}
            title={t('support.title')}
            detail={t('support.version', { version: appVersion() })}
            onPress={() => router.push('/support')}
          />
        </RowGroup>
      </ScrollColumn>
    </TabScreen>
  );
}
