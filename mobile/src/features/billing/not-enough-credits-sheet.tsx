import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useAccount, useBalance } from '../../account/use-account.ts';
import { usePurchase } from '../../account/use-purchases.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { Packs } from './packs.tsx';
import { RenewalLine } from './renewal-line.tsx';
import { Upgrade } from './upgrade.tsx';
import { useLeaveWhen } from './use-leave-when.ts';

export function NotEnoughCreditsSheet() {
  const { t } = useTranslation();
  const needed = Number(useLocalSearchParams<{ needed: string }>().needed);
  const account = useAccount();
  const purchase = usePurchase();
  const balance = useBalance();
  useLeaveWhen(balance >= needed);

  return (
    <Sheet title={t('failure.not_enough_credits')}>
      <Text>
        {t('credits.shortfall', { needed: t('common.credits', { count: needed }), balance })}
      </Text>
      {account && <RenewalLine entitlement={account.entitlement} />}
      <Packs purchase={purchase} />
      {account?.entitlement.plan === 'monthly' && <Upgrade purchase={purchase} />}
    </Sheet>
  );
}
