import { LANGUAGE_NAMES, type CallTurn } from '@multitool/contract';
import { FlashList } from '@shopify/flash-list';
import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { replyPath, transcriptText, type CallRecord } from '../../live/call-record.ts';
import { GroupedCell } from '../../ui/card.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { ContentText, Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { ActionBar, CopyButton } from '../action-bar.tsx';
import { ReportButton } from '../report-button.tsx';
import { useIsPlaying, usePlay } from '../speech/use-audio.ts';

interface TurnProps {
  record: CallRecord;
  turn: CallTurn;
}

function ReplayButton({ record: { id }, turn }: TurnProps) {
  const { t } = useTranslation();
  const { player } = useDevice().audio;
  const play = usePlay();
  const path = replyPath(id, turn.id);
  const isPlaying = useIsPlaying(path);
  useEffect(() => () => player.stop(path), [player, path]);

  return isPlaying ? (
    <IconButton
      icon={Square}
      color="accent"
      label={t('common.stop')}
      onPress={() => player.stop(path)}
    />
  ) : (
    <IconButton
      icon={Volume2}
      label={t('call.replay')}
      onPress={() => play({ id: path, title: t('tools.interpret'), paths: [path] })}
    />
  );
}

function TurnRow({ record, turn }: TurnProps) {
  return (
    <GroupedCell first={turn === record.turns[0]} last={turn === record.turns.at(-1)}>
      <View style={styles.turn}>
        <View style={styles.words}>
          {turn.language && (
            <Text variant="label" color="speak">
              {LANGUAGE_NAMES[turn.language].own}
            </Text>
          )}
          <ContentText selectable color="muted">
            {turn.heard}
          </ContentText>
          {turn.reply !== '' && <ContentText selectable>{turn.reply}</ContentText>}
        </View>
        {record.replayable.includes(turn.id) && <ReplayButton record={record} turn={turn} />}
      </View>
    </GroupedCell>
  );
}

type ListProps = Partial<ComponentProps<typeof FlashList<CallTurn>>>;

/** The whole transcript of a call that is over. */
export function TurnList({ record, ...props }: { record: CallRecord } & ListProps) {
  const { t } = useTranslation();
  return (
    <FlashList
      {...props}
      aria-label={t('call.transcript')}
      data={record.turns}
      keyExtractor={(turn) => turn.id}
      renderItem={({ item }) => <TurnRow record={record} turn={item} />}
      contentContainerStyle={styles.list}
    />
  );
}

export function TranscriptActions({ record }: { record: CallRecord }) {
  return (
    <ActionBar>
      <CopyButton text={transcriptText(record)} />
      <ReportButton job={{ id: record.id, itemId: record.id }} />
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  list: { padding: space.lg, paddingTop: space.sm },
  turn: { flexDirection: 'row', alignItems: 'flex-end', padding: space.md },
  words: { flex: 1, gap: 2, paddingHorizontal: space.xs },
});
