import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Turn } from '../../jobs/tools/conversation.ts';
import { JumpToLatest, useFollowEnd } from '../../ui/follow-end.tsx';
import { space } from '../../ui/theme.ts';
import { TurnView, type TurnViewProps } from './turn-view.tsx';

export function Thread(props: Omit<TurnViewProps, 'turn'>) {
  const { t } = useTranslation();
  const { thread, turns } = props.conversation;
  const list = useRef<FlashListRef<Turn>>(null);
  const { following, jumpToEnd, scrollProps } = useFollowEnd(list, turns.length);
  return (
    <>
      <FlashList
        ref={list}
        aria-label={t('chat.messages')}
        data={thread}
        keyExtractor={(turn) => turn.id}
        renderItem={({ item }) => <TurnView {...props} turn={item} />}
        initialScrollIndex={thread.length - 1}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        {...scrollProps}
      />
      {!following && <JumpToLatest onPress={jumpToEnd} />}
    </>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg } });
