import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isSubscribed } from '../../account/account.ts';
import { ConnectionBanner } from '../../account/connection-banner.tsx';
import { useAccount } from '../../account/use-account.ts';
import { usePurchase } from '../../account/use-purchases.ts';
import { PAYWALL_ROUTE } from '../../account/use-spend-gate.ts';
import { Button } from '../../ui/button.tsx';
import { GroupedCell } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Segmented } from '../../ui/segmented.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { BalanceCard } from './balance-card.tsx';
import { CostTable } from './cost-table.tsx';
import { LedgerRow } from './ledger-row.tsx';
import { Packs } from './packs.tsx';
import { useLedger } from './use-ledger.ts';

const VIEWS = ['activity', 'prices'] as const;

export function CreditsScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const purchase = usePurchase();
  const { entries, loading, loadMore } = useLedger();
  const [view, setView] = useState<(typeof VIEWS)[number]>('activity');

  const header = (
    <View style={styles.header}>
      {account && <BalanceCard account={account} />}
      {isSubscribed(account) ? (
        <Packs purchase={purchase} />
      ) : (
        <Button label={t('billing.seePlans')} onPress={() => router.push(PAYWALL_ROUTE)} />
      )}
      <Segmented
        label={t('credits.title')}
        options={VIEWS}
        labelOf={(name) => t(`credits.${name}`)}
        value={view}
        onChange={setView}
      />
    </View>
  );
  const noActivity = (
    <Text color="muted" centered>
      {loading ? t('common.loading') : t('credits.noActivity')}
    </Text>
  );

  return (
    <Screen title={t('credits.title')}>
      <ConnectionBanner />
      <FlashList
        data={view === 'activity' ? entries : []}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => (
          <GroupedCell first={index === 0} last={index === entries.length - 1}>
            <LedgerRow entry={item} />
          </GroupedCell>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={view === 'prices' ? <CostTable /> : noActivity}
        onEndReached={view === 'activity' ? loadMore : undefined}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.sm },
  header: { gap: space.lg, paddingBottom: space.md },
});
