import { PACK_SIZES } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePrices, type Purchase } from '../../account/use-purchases.ts';
import { useFormat } from '../../i18n/format.ts';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { PricesUnavailable, PurchaseStatus } from './purchase-status.tsx';

export function Packs({ purchase }: { purchase: Purchase }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const prices = usePrices().data;
  return (
    <Section title={t('credits.topUp')}>
      {prices ? (
        <View style={styles.packs}>
          {PACK_SIZES.map((pack) => (
            <Touchable
              key={pack}
              aria-label={t('credits.buyPack', {
                credits: t('common.credits', { count: pack }),
                price: prices.packs[pack],
              })}
              disabled={!purchase.canBuy}
              onPress={() => purchase.buy({ pack })}
              style={[styles.pack, { backgroundColor: colors.card }]}
            >
              <Text variant="title">{format.number(pack)}</Text>
              <Text variant="label" color="accent">
                {prices.packs[pack]}
              </Text>
            </Touchable>
          ))}
        </View>
      ) : (
        <PricesUnavailable />
      )}
      <PurchaseStatus purchase={purchase} />
      <Text variant="caption" color="muted" style={styles.note}>
        {t('credits.packTerms')}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  packs: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  pack: {
    flexGrow: 1,
    minWidth: '30%',
    alignItems: 'center',
    padding: space.md,
    borderRadius: radius.card,
  },
  note: { paddingHorizontal: space.xs },
});
