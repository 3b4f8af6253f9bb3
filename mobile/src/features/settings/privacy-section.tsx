import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';
import { refreshAccount } from '../../account/account.ts';
import { useAccount, useConnection } from '../../account/use-account.ts';
import { CONSENT_ROUTE } from '../../account/use-spend-gate.ts';
import { useApi } from '../../api/api.ts';
import { useDevice } from '../../device/device.ts';
import { useDeleting } from '../../results/use-deleting.ts';
import { CONSENTED_PROVIDERS } from '../../storage/settings.ts';
import { useKept } from '../../storage/use-kept.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ActionRow, LinkRow } from '../../ui/row.tsx';
import { Section } from '../../ui/section.tsx';
import { useToast } from '../../ui/toast.tsx';

export function PrivacySection() {
  const { t } = useTranslation();
  const toast = useToast();
  const { confirmClearAll } = useDeleting();

  async function clearHistory() {
    if (await confirmClearAll()) toast(t('settings.historyCleared'));
  }

  return (
    <Section title={t('settings.privacy')}>
      <RowGroup>
        <ConsentRow />
        <ActionRow
          icon={Trash2}
          color="danger"
          title={t('settings.clearHistory')}
          onPress={clearHistory}
        />
        <DeleteDataRow />
      </RowGroup>
    </Section>
  );
}

function ConsentRow() {
  const { t } = useTranslation();
  const account = useAccount();
  const [providers, setProviders] = useKept(CONSENTED_PROVIDERS);
  return providers.length > 0 ? (
    <ActionRow
      icon={ShieldOff}
      title={t('settings.consent.withdraw')}
      detail={t('settings.consent.given', { providers: providers.join(t('common.listSeparator')) })}
      onPress={() => setProviders([])}
    />
  ) : (
    <LinkRow
      icon={ShieldCheck}
      title={t('settings.consent.give')}
      detail={t('settings.consent.notGiven')}
      disabled={account === null}
      onPress={() => router.push(CONSENT_ROUTE)}
    />
  );
}

function DeleteDataRow() {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const api = useApi();
  const queries = useQueryClient();
  const toast = useToast();
  const offline = useConnection() !== 'online';

  async function deleteData() {
    const confirmed = await dialogs.confirm({
      title: t('settings.deleteData.title'),
      message: t('settings.deleteData.message'),
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (!confirmed) return;
    await api.deleteAccount();
    refreshAccount(queries);
    toast(t('settings.deleteData.done'));
  }

  return (
    <ActionRow
      icon={CloudOff}
      color="danger"
      title={t('settings.deleteData.action')}
      disabled={offline}
      onPress={deleteData}
    />
  );
}
