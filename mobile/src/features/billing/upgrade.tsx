import { useTranslation } from 'react-i18next';
import { LegalLinks } from '../../account/legal-links.tsx';
import { usePrices, type Purchase } from '../../account/use-purchases.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';

export function Upgrade({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const yearly = usePrices().data?.plans.yearly;
  if (!yearly || purchase.outcome === 'scheduled') return null;
  return (
    <Card>
      <Text variant="caption">{t('billing.upgrade.detail', { price: yearly.perMonth })}</Text>
      <Button
        kind="soft"
        small
        label={t('common.priced', {
          action: t('billing.upgrade.action'),
          price: t('billing.billed.yearly', { price: yearly.billed }),
        })}
        disabled={!purchase.canBuy}
        onPress={() => purchase.buy({ plan: 'yearly' })}
      />
      <LegalLinks />
    </Card>
  );
}
