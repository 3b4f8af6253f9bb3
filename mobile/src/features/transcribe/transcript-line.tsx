import type { Segment } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Track } from '../../device/audio/player.ts';
import { useFormat } from '../../i18n/format.ts';
import { usePlay, usePlayback } from '../../results/speech/use-audio.ts';
import { ContentText, Text } from '../../ui/text.tsx';
import { radius, space, typography, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const SPEAKER_HUES = ['speak', 'write', 'create', 'accent'] as const;
/** A player reports a hair less than the place that it was sent to. */
const SLACK_SECONDS = 0.05;

interface TranscriptLineProps {
  track: Track;
  line: Segment;
  previous: Segment | undefined;
  next: Segment | undefined;
}

export function TranscriptLine({ track, line, previous, next }: TranscriptLineProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const play = usePlay();
  const { speaker, start, text } = line;
  const isHeard = usePlayback((playback) => {
    const time = playback.position + SLACK_SECONDS;
    return playback.track?.id === track.id && time >= start && time < (next?.start ?? Infinity);
  });

  return (
    <View>
      {speaker !== null && speaker !== previous?.speaker && (
        <Text
          variant="label"
          color={SPEAKER_HUES[(speaker - 1) % SPEAKER_HUES.length]}
          style={styles.speaker}
        >
          {t('transcribe.speaker', { number: speaker })}
        </Text>
      )}
      <Touchable
        aria-selected={isHeard}
        accessibilityHint={t('transcribe.playFromHere')}
        onPress={() => play(track, start)}
        style={[styles.line, isHeard && { backgroundColor: colors.accentSoft }]}
      >
        <Text variant="caption" color={isHeard ? 'accent' : 'muted'} style={styles.time}>
          {format.duration(start)}
        </Text>
        <ContentText style={styles.words}>{text}</ContentText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  speaker: { paddingHorizontal: space.lg, paddingTop: space.md },
  line: {
    flexDirection: 'row',
    gap: space.sm,
    marginHorizontal: space.sm,
    padding: space.sm,
    borderRadius: radius.small,
  },
  time: { minWidth: 40, lineHeight: typography.body.lineHeight, fontVariant: ['tabular-nums'] },
  words: { flex: 1 },
});
