import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { usePrices, type Purchase } from '../../account/use-purchases.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';

export function PurchaseStatus({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { pending, outcome, check, checking } = purchase;
  if (pending) {
    return (
      <Notice tone="info" title={t('billing.pending.title')} detail={t('billing.pending.detail')}>
        <Button small label={t('billing.pending.check')} busy={checking} onPress={check} />
      </Notice>
    );
  }
  if (outcome !== 'declined' && outcome !== 'unknown' && outcome !== 'scheduled') return null;
  return (
    <Notice
      tone={outcome === 'scheduled' ? 'info' : 'error'}
      title={t(`billing.${outcome}.title`)}
      detail={t(`billing.${outcome}.detail`)}
    />
  );
}

/** Stands where the prices go, until the store has given them. */
export function PricesUnavailable() {
  const { t } = useTranslation();
  const { isFetching, refetch } = usePrices();
  if (isFetching) return <ActivityIndicator aria-label={t('common.loading')} />;
  return (
    <Notice tone="warning" title={t('billing.noPrices')}>
      <Button small label={t('common.retry')} onPress={refetch} />
    </Notice>
  );
}
