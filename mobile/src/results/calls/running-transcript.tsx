import type { CallTurn } from '@multitool/contract';
import { useRef, type ComponentRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { JumpToLatest, useFollowEnd } from '../../ui/follow-end.tsx';
import { space } from '../../ui/theme.ts';

// So that an hour's call draws as quickly as a minute's. The whole of it is shown at its end.
const TURNS_SHOWN = 20;

interface RunningTranscriptProps {
  turns: CallTurn[];
  renderTurn: (turn: CallTurn, isLatest: boolean) => ReactNode;
}

/** The latest turns of a call under way, kept scrolled to the newest words. */
export function RunningTranscript({ turns, renderTurn }: RunningTranscriptProps) {
  const { t } = useTranslation();
  const list = useRef<ComponentRef<typeof ScrollView>>(null);
  const { following, jumpToEnd, scrollProps } = useFollowEnd(list, turns.length);
  return (
    <View style={styles.fill}>
      <ScrollView
        ref={list}
        aria-label={t('call.transcript')}
        contentContainerStyle={styles.turns}
        {...scrollProps}
      >
        {turns.slice(-TURNS_SHOWN).map((turn) => (
          <View key={turn.id}>{renderTurn(turn, turn === turns.at(-1))}</View>
        ))}
      </ScrollView>
      {!following && <JumpToLatest onPress={jumpToEnd} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  turns: { gap: space.lg, paddingHorizontal: space.lg, paddingVertical: space.sm },
});
