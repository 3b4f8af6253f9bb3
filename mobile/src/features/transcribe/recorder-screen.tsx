import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Pause from 'lucide-react-native/icons/pause';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../device/device.ts';
import { ItemScreen } from '../../results/item-screen.tsx';
import { LevelMeter } from '../../results/speech/level-meter.tsx';
import { TakeTime } from '../../results/speech/take-time.tsx';
import { UNSAVED_TAKES } from '../../results/speech/takes.ts';
import { useRecordingId, useTake } from '../../results/speech/use-audio.ts';
import { useKept } from '../../storage/use-kept.ts';
import { Badge } from '../../ui/badge.tsx';
import { BusyLine } from '../../ui/busy-line.tsx';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { ScrollColumn } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import type { RecordingItem } from './new-recording.ts';

/** An item that has no sound yet. */
export function RecorderScreen({ item }: { item: RecordingItem }) {
  const { t } = useTranslation();
  const { recorder } = useDevice().audio;
  const isRecording = useRecordingId() === item.id;
  const isSaving = useKept(UNSAVED_TAKES)[0].some(({ id }) => id === item.id);
  const paused = useTake((take) => take?.paused === true);

  if (!isRecording) {
    return (
      <ItemScreen item={item}>
        <ScrollColumn>
          {isSaving ? (
            <Card>
              <BusyLine label={t('recording.saving')} />
            </Card>
          ) : (
            <Notice tone="error" title={t('failure.no_sound')} />
          )}
        </ScrollColumn>
      </ItemScreen>
    );
  }
  return (
    <ItemScreen
      item={item}
      footer={
        <>
          <Button
            kind="soft"
            icon={paused ? Mic : Pause}
            label={paused ? t('audio.resume') : t('audio.pause')}
            onPress={() => recorder.setPaused(!paused)}
          />
          <Button icon={Check} label={t('recording.finish')} onPress={recorder.stop} />
        </>
      }
    >
      <ScrollColumn>
        <View style={styles.stage}>
          <View aria-live="polite">
            <Badge
              hue={paused ? 'accent' : 'speak'}
              label={paused ? t('recording.paused') : t('recording.running')}
            />
          </View>
          <TakeTime centered maxFontSizeMultiplier={1.3} style={styles.time} />
          <View style={paused && styles.paused}>
            <LevelMeter bars={44} height={96} />
          </View>
        </View>
        <Text variant="caption" color="muted" centered>
          {t('recording.hint')}
        </Text>
      </ScrollColumn>
    </ItemScreen>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center', gap: space.lg, paddingHorizontal: space.lg },
  time: { fontSize: 56, lineHeight: 72, fontWeight: '300' },
  paused: { opacity: 0.35 },
});
