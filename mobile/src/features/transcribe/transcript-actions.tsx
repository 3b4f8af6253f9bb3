import type { Segment } from '@multitool/contract';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { ActionBar, CopyButton } from '../../results/action-bar.tsx';
import { offerExport } from '../../results/export/offer-export.ts';
import { Charge } from '../../results/job-outcome.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import { MakeFrom } from '../../results/writing/make-from.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import { notesText, subtitles, timestampedText, type Wording } from './transcript-text.ts';
import type { Piece } from './transcript.ts';

interface TranscriptProps {
  title: string;
  lines: Segment[];
}

function useWording(): Wording {
  const { t } = useTranslation();
  const format = useFormat();
  return useMemo(
    () => ({ time: format.duration, speaker: (number) => t('transcribe.speaker', { number }) }),
    [t, format],
  );
}

/** Copy and Export take the whole transcript. Report and the cost are those of its first piece. */
export function TranscriptActions({ title, lines, piece }: TranscriptProps & { piece: Piece }) {
  const { t } = useTranslation();
  const wording = useWording();
  const text = useMemo(() => timestampedText(lines, wording), [lines, wording]);

  function offer() {
    offerExport({
      title,
      formats: [
        { extension: 'txt', make: () => text },
        { extension: 'srt', make: () => subtitles(lines, wording) },
      ],
    });
  }

  return (
    <ActionBar>
      <CopyButton text={text} />
      <IconButton icon={Share} label={t('export.title')} onPress={offer} />
      <ReportButton job={piece} />
      {piece.result && <Charge result={piece.result} />}
    </ActionBar>
  );
}

/** Marks where a piece that was bought later begins. */
export function LaterPiece({ piece }: { piece: Piece }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.later, { borderColor: colors.line }]}>
      <ActionBar>
        <ReportButton job={piece} />
        {piece.result && <Charge result={piece.result} />}
      </ActionBar>
    </View>
  );
}

export function MakeFromTranscript({ title, lines }: TranscriptProps) {
  const wording = useWording();
  const notes = useMemo(() => notesText(lines, wording), [lines, wording]);
  return <MakeFrom text={`${title}\n\n${notes}`} />;
}

const styles = StyleSheet.create({
  later: { marginHorizontal: space.lg, marginTop: space.md, borderTopWidth: 1 },
});
