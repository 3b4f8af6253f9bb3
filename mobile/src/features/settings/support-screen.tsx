import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { LegalLinks } from '../../account/legal-links.tsx';
import { useApi } from '../../api/api.ts';
import { useConfig } from '../../api/config.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ActionRow, LinkRow, Row } from '../../ui/row.tsx';
import { Screen, ScrollColumn } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useToast } from '../../ui/toast.tsx';
import { appVersion } from './version.ts';

const QUESTIONS = ['failure', 'newPhone', 'cancel'] as const;

export function SupportScreen() {
  const { t } = useTranslation();
  const { supportUrl } = useConfig();
  const api = useApi();
  const toast = useToast();

  async function copyId() {
    await setStringAsync(await api.anonUserId());
    toast(t('common.copied'));
  }

  return (
    <Screen title={t('support.title')}>
      <ScrollColumn>
        <RowGroup>
          <LinkRow
            icon={Mail}
            title={t('support.contact')}
            onPress={() => Linking.openURL(supportUrl)}
          />
          <ActionRow
            icon={Copy}
            title={t('support.copyId')}
            detail={t('support.idPurpose')}
            onPress={copyId}
          />
        </RowGroup>
        <RowGroup>
          {QUESTIONS.map((name) => (
            <Row
              key={name}
              title={t(`support.${name}.question`)}
              detail={t(`support.${name}.answer`)}
            />
          ))}
        </RowGroup>
        <LegalLinks />
        <Text variant="caption" color="muted" centered>
          {t('support.version', { version: appVersion() })}
        </Text>
      </ScrollColumn>
    </Screen>
  );
}
