import type { Entitlement } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/format.ts';
import { Text } from '../../ui/text.tsx';

/** When credits next arrive, or why none will. */
export function RenewalLine({
  entitlement: { status, nextGrantAt, periodEnd, willRenew },
}: {
  entitlement: Entitlement;
}) {
  const { t } = useTranslation();
  const format = useFormat();

  function words(): string {
    if (status === 'grace') return t('billing.grace.title');
    if (status !== 'active' || periodEnd === null) return t('credits.noPlan');
    const grantComes = nextGrantAt !== null && (willRenew || nextGrantAt < periodEnd);
    return grantComes
      ? t('credits.renews', { date: format.date(nextGrantAt) })
      : t('credits.ends', { date: format.date(periodEnd) });
  }

  return (
    <Text variant="caption" color="muted">
      {words()}
    </Text>
  );
}
