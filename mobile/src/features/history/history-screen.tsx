import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { isSameDay } from 'date-fns/isSameDay';
import History from 'lucide-react-native/icons/history';
import SearchX from 'lucide-react-native/icons/search-x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDeleting } from '../../results/use-deleting.ts';
import { usedTools, type HistoryEntry, type HistoryFilter } from '../../storage/history.ts';
import { useLocalQuery } from '../../storage/use-local-query.ts';
import { Button } from '../../ui/button.tsx';
import { GroupedCell } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { TabScreen } from '../../ui/screen.tsx';
import { space } from '../../ui/theme.ts';
import { DayHeading } from './day-heading.tsx';
import { Filters } from './filters.tsx';
import { HistoryRow } from './history-row.tsx';
import { useHistory } from './use-history.ts';

function sharesDay(entry: HistoryEntry, other: HistoryEntry | undefined): boolean {
  return other !== undefined && isSameDay(entry.updatedAt, other.updatedAt);
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const { confirmClearAll } = useDeleting();
  const tools = useLocalQuery(['usedTools'], usedTools);
  const [wanted, setWanted] = useState<HistoryFilter>({ tool: null, query: '' });
  // The last item of the chosen tool may have been deleted.
  const filter = { ...wanted, tool: tools?.find((tool) => tool === wanted.tool) ?? null };
  const { entries, loadMore } = useHistory(filter);
  const list = useRef<FlashListRef<HistoryEntry>>(null);

  function changeFilter(next: HistoryFilter) {
    setWanted(next);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (!tools || !entries) return <TabScreen title={t('history.title')} />;
  if (tools.length === 0) {
    return (
      <TabScreen title={t('history.title')}>
        <EmptyState
          icon={History}
          hue="accent"
          title={t('history.empty.title')}
          detail={t('history.empty.detail')}
        />
      </TabScreen>
    );
  }
  return (
    <TabScreen
      title={t('history.title')}
      headerEnd={
        <Button small kind="plain" label={t('history.clearAll.action')} onPress={confirmClearAll} />
      }
    >
      <Filters tools={tools} filter={filter} onChange={changeFilter} />
      <FlashList
        ref={list}
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item, index }) => {
          const first = !sharesDay(item, entries[index - 1]);
          return (
            <>
              {first && <DayHeading time={item.updatedAt} />}
              <GroupedCell first={first} last={!sharesDay(item, entries[index + 1])}>
                <HistoryRow entry={item} />
              </GroupedCell>
            </>
          );
        }}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            hue="accent"
            title={t('history.noMatch.title')}
            detail={t('history.noMatch.detail')}
          />
        }
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
