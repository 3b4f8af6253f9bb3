import { MONTHLY_ALLOWANCE, type PaidPlan } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Prices } from '../../device/store.ts';
import { Badge } from '../../ui/badge.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

interface PlanCardProps {
  plan: PaidPlan;
  prices: Prices;
  chosen: boolean;
  onChoose: () => void;
}

export function PlanCard({ plan, prices: { plans }, chosen, onChoose }: PlanCardProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const percent = Math.floor(100 * (1 - plans.yearly.amount / (12 * plans.monthly.amount)));
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onChoose}
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: chosen ? colors.accent : colors.line },
      ]}
    >
      <View style={styles.line}>
        <View style={styles.line}>
          <Text variant="heading">{t(`billing.plans.${plan}`)}</Text>
          {plan === 'yearly' && percent > 0 && (
            <Badge hue="write" label={t('paywall.save', { percent })} />
          )}
        </View>
        <Text variant="heading">{t(`billing.billed.${plan}`, { price: plans[plan].billed })}</Text>
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="muted">
          {t('paywall.allowance', { credits: t('common.credits', { count: MONTHLY_ALLOWANCE }) })}
        </Text>
        {plan === 'yearly' && (
          <Text variant="caption" color="muted">
            {t('billing.billed.monthly', { price: plans.yearly.perMonth })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 2,
  },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    maxWidth: '100%',
  },
});
