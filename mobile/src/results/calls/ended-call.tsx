import type { CallTurn } from '@multitool/contract';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Call } from '../../live/call.ts';
import { useFollowEnd } from '../../ui/follow-end.tsx';
import { space } from '../../ui/theme.ts';
import { UnsavedNotice } from './call-notices.tsx';
import { CallOutcome, useEndingText } from './call-outcome.tsx';
import { TranscriptActions, TurnList } from './turn-list.tsx';

/** The call that has just ended. It opens at its last line, which someone may still be reading. */
export function EndedCall({ call }: { call: Call }) {
  const { record, unsaved } = useStore(call.store);
  const list = useRef<FlashListRef<CallTurn>>(null);
  const { scrollProps } = useFollowEnd(list, record.id);
  const { title } = useEndingText(record.ending);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <TurnList
      ref={list}
      record={record}
      ListFooterComponent={
        <View style={styles.footer}>
          {record.turns.length > 0 && <TranscriptActions record={record} />}
          {unsaved && <UnsavedNotice />}
          <CallOutcome record={record} />
        </View>
      }
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: space.sm } });
