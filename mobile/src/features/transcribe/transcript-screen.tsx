import type { Segment } from '@multitool/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { BalanceChip } from '../../account/balance-chip.tsx';
import { ConnectionBanner } from '../../account/connection-banner.tsx';
import { ItemScreen } from '../../results/item-screen.tsx';
import { JobOutcome } from '../../results/job-outcome.tsx';
import { CancelJobButton, JobProgress } from '../../results/job-progress.tsx';
import { AudioPlayer, fileTrack } from '../../results/speech/audio-player.tsx';
import type { Sound } from '../../results/speech/keep-aac.ts';
import { ContentText } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { Measuring } from './measuring.tsx';
import type { RecordingItem } from './new-recording.ts';
import { OfferButton, OfferNotice } from './offer.tsx';
import { LaterPiece, MakeFromTranscript, TranscriptActions } from './transcript-actions.tsx';
import { TranscriptLine } from './transcript-line.tsx';
import { linesOf, paidPieces, type Piece } from './transcript.ts';
import { useOffer } from './use-offer.ts';

interface TranscriptScreenProps {
  item: RecordingItem;
  sound: Sound;
  jobs: Piece[];
}

export function TranscriptScreen({ item, sound: { path, seconds }, jobs }: TranscriptScreenProps) {
  const { title } = item;
  const lines = useMemo(() => jobs.flatMap(linesOf), [jobs]);
  const [firstPiece, ...laterPieces] = paidPieces(jobs);
  const latest = jobs.at(-1);
  const running = latest && !latest.result ? latest : null;
  const offer = useOffer(seconds, jobs);
  const isWhole = seconds !== null && offer === null;
  const isRetry = Boolean(latest?.result?.failure);
  const list = useRef<FlashListRef<Segment>>(null);

  function showLineAt(position: number) {
    const index = lines.findLastIndex(({ start }) => start <= position);
    if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.heading}>
        <ContentText role="heading" variant="heading" style={styles.title}>
          {title}
        </ContentText>
        {!isWhole && <BalanceChip />}
      </View>
      {seconds === null && <Measuring itemId={item.id} path={path} />}
      {latest?.result && <JobOutcome result={latest.result} />}
      {running ? <JobProgress job={running} /> : offer && <OfferNotice offer={offer} />}
    </View>
  );
  const footer = (
    <>
      {firstPiece && <MakeFromTranscript title={title} lines={lines} />}
      {running && <CancelJobButton job={running} />}
      {!running && offer && (
        <OfferButton item={item} path={path} lines={lines} offer={offer} isRetry={isRetry} />
      )}
    </>
  );

  return (
    <ItemScreen item={item} footer={footer}>
      {!isWhole && <ConnectionBanner />}
      <View style={styles.player}>
        <AudioPlayer path={path} title={title} seconds={seconds ?? undefined} onSeek={showLineAt} />
        {firstPiece && <TranscriptActions title={title} lines={lines} piece={firstPiece} />}
      </View>
      <FlashList
        ref={list}
        data={lines}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: line, index }) => {
          const begins = laterPieces.find((piece) => linesOf(piece)[0]?.start === line.start);
          return (
            <>
              {begins && <LaterPiece piece={begins} />}
              <TranscriptLine
                track={fileTrack(path, title)}
                line={line}
                previous={lines[index - 1]}
                next={lines[index + 1]}
              />
            </>
          );
        }}
      />
    </ItemScreen>
  );
}

const styles = StyleSheet.create({
  player: { paddingHorizontal: space.lg, paddingTop: space.sm },
  header: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1 },
});
