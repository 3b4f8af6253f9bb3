import { MONTHLY_ALLOWANCE, PaidPlan } from '@multitool/contract';
import { router } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isSubscribed } from '../../account/account.ts';
import { ConnectionBanner } from '../../account/connection-banner.tsx';
import { LegalLinks } from '../../account/legal-links.tsx';
import { RestoreButton } from '../../account/restore-button.tsx';
import { useAccount } from '../../account/use-account.ts';
import { usePrices, usePurchase } from '../../account/use-purchases.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Points } from '../../ui/points.tsx';
import { Screen, ScrollColumn } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { PlanCard } from './plan-card.tsx';
import { PricesUnavailable, PurchaseStatus } from './purchase-status.tsx';
import { useLeaveWhen } from './use-leave-when.ts';

export function PaywallScreen() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<PaidPlan>('monthly');
  const prices = usePrices().data;
  const purchase = usePurchase();
  useLeaveWhen(isSubscribed(useAccount()));

  const footer = (
    <>
      <PurchaseStatus purchase={purchase} />
      {prices && !purchase.pending && (
        <Button
          label={t('common.priced', {
            action: t('billing.subscribe'),
            price: t(`billing.billed.${chosen}`, { price: prices.plans[chosen].billed }),
          })}
          busy={purchase.buying}
          disabled={!purchase.canBuy}
          onPress={() => purchase.buy({ plan: chosen })}
        />
      )}
      <RestoreButton />
    </>
  );

  return (
    <Screen
      title=""
      headerEnd={<IconButton icon={X} label={t('common.close')} onPress={() => router.back()} />}
      footer={footer}
    >
      <ConnectionBanner />
      <ScrollColumn>
        <EmptyState
          icon={Zap}
          hue="accent"
          title={t('paywall.title')}
          detail={t('paywall.detail', {
            credits: t('common.credits', { count: MONTHLY_ALLOWANCE }),
          })}
        />
        {prices ? (
          PaidPlan.options.map((plan) => (
            <PlanCard
              key={plan}
              plan={plan}
              prices={prices}
              chosen={plan === chosen}
              onChoose={() => setChosen(plan)}
            />
          ))
        ) : (
          <PricesUnavailable />
        )}
        <Points points={[t('paywall.price'), t('paywall.refund'), t('paywall.private')]} />
        <Text variant="caption" color="muted" centered>
          {t('billing.terms')}
        </Text>
        <LegalLinks />
      </ScrollColumn>
    </Screen>
  );
}
