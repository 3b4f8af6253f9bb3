import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { isSubscribed } from '../../account/account.ts';
import { useAccount, useConnection } from '../../account/use-account.ts';
import { useRestore } from '../../account/use-purchases.ts';
import { useDevice } from '../../device/device.ts';
import { RowGroup } from '../../ui/card.tsx';
import { ActionRow, LinkRow } from '../../ui/row.tsx';
import { Section } from '../../ui/section.tsx';

export function SubscriptionSection() {
  const { t } = useTranslation();
  const { store } = useDevice();
  const { restore, restoring, outcome } = useRestore();
  const offline = useConnection() !== 'online';
  const account = useAccount();
  const plan = account && isSubscribed(account) ? account.entitlement.plan : 'none';
  return (
    <Section title={t('settings.subscription')}>
      <RowGroup>
        <LinkRow icon={Zap} title={t('credits.title')} onPress={() => router.push('/credits')} />
        <LinkRow
          icon={CreditCard}
          title={t('billing.manage')}
          detail={plan === 'none' ? t('credits.noPlan') : t(`billing.plans.${plan}`)}
          onPress={store.manageSubscription}
        />
        <ActionRow
          icon={RotateCcw}
          title={t('billing.restore.action')}
          detail={outcome && t(`billing.restore.${outcome}`)}
          disabled={offline || restoring}
          onPress={restore}
        />
      </RowGroup>
    </Section>
  );
}
