import { MONTHLY_ALLOWANCE, totalCredits, type Account } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { RenewalLine } from './renewal-line.tsx';

export function BalanceCard({ account: { balance, entitlement } }: { account: Account }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const count = totalCredits(balance);
  const percentLeft = (100 * balance.allowanceRemaining) / MONTHLY_ALLOWANCE;
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Text
          aria-label={t('common.credits', { count })}
          maxFontSizeMultiplier={1.4}
          style={styles.total}
        >
          {format.number(count)}
        </Text>
        <RenewalLine entitlement={entitlement} />
      </View>
      <View style={[styles.bar, { backgroundColor: colors.accentSoft }]}>
        <View style={[styles.bar, { backgroundColor: colors.accent, width: `${percentLeft}%` }]} />
      </View>
      <View style={styles.line}>
        <Text variant="caption" color="muted">
          {t('credits.fromPlan', { part: balance.allowanceRemaining, whole: MONTHLY_ALLOWANCE })}
        </Text>
        <Text variant="caption" color="muted">
          {t('credits.fromPacks', { amount: balance.packRemaining })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  total: { fontSize: 44, lineHeight: 56, fontWeight: '700' },
  bar: { height: space.sm, borderRadius: radius.pill },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
