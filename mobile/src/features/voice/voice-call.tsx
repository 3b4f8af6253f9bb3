import { useKeepAwake } from 'expo-keep-awake';
import MicOff from 'lucide-react-native/icons/mic-off';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { BalanceChip } from '../../account/balance-chip.tsx';
import { statusOf } from '../../live/call-state.ts';
import type { Call } from '../../live/call.ts';
import { CallMeter } from '../../results/calls/call-meter.tsx';
import { CallNotice } from '../../results/calls/call-notices.tsx';
import { RunningTranscript } from '../../results/calls/running-transcript.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Screen } from '../../ui/screen.tsx';
import { ContentText, Text } from '../../ui/text.tsx';
import { radius, space, useTheme } from '../../ui/theme.ts';
import { Orb } from './orb.tsx';

const LARGEST_ORB = 300;
const SMALLEST_ORB = 96;
// What the header, the words, a notice and the buttons need.
const HEIGHT_AROUND_ORB = 510;

function Controls({ call }: { call: Call }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { muted, record } = useStore(call.store);
  const { id, turns } = record;
  return (
    <View style={styles.controls}>
      <View style={styles.side} />
      <IconButton
        role="switch"
        aria-checked={muted}
        icon={MicOff}
        color={muted ? 'background' : 'text'}
        label={t('voice.mute')}
        onPress={() => call.setMuted(!muted)}
        style={[styles.round, { backgroundColor: muted ? colors.text : colors.card }]}
      />
      <IconButton
        icon={X}
        color="onAccent"
        label={t('voice.end')}
        onPress={call.hangUp}
        style={[styles.round, { backgroundColor: colors.danger }]}
      />
      <View style={styles.side}>
        {turns.length > 0 && <ReportButton job={{ id, itemId: id }} />}
      </View>
    </View>
  );
}

export function VoiceCall({ call }: { call: Call }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const state = useStore(call.store);
  const status = statusOf(state);
  const canInterrupt = status === 'speaking' || status === 'thinking';
  const size = Math.min(
    LARGEST_ORB,
    Math.max(SMALLEST_ORB, height - HEIGHT_AROUND_ORB * fontScale),
  );

  return (
    <Screen
      title={t('tools.voice')}
      headerEnd={<BalanceChip />}
      footer={
        <>
          <CallNotice call={call} />
          <Controls call={call} />
        </>
      }
    >
      <View style={styles.stage}>
        <Pressable
          role="button"
          aria-label={t('call.interrupt')}
          disabled={!canInterrupt}
          onPress={call.interrupt}
        >
          <Orb size={size} status={status} level={call.level} />
        </Pressable>
        <Text variant="heading" centered>
          {t(`call.status.${status}`)}
        </Text>
        <CallMeter call={call} />
        {/* It keeps its place when hidden, so that the transcript does not jump at each turn. */}
        <Text
          aria-hidden
          variant="caption"
          color="accent"
          onPress={call.interrupt}
          style={!canInterrupt && styles.hidden}
        >
          {t('voice.tapToInterrupt')}
        </Text>
      </View>
      <RunningTranscript
        turns={state.record.turns}
        renderTurn={({ heard, reply }) => (
          <View style={styles.turn}>
            <ContentText color="muted">{heard}</ContentText>
            <ContentText>{reply}</ContentText>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', paddingTop: space.lg, paddingBottom: space.sm },
  hidden: { opacity: 0 },
  turn: { gap: space.xs },
  controls: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  side: { flex: 1, alignItems: 'flex-end' },
  round: { width: 64, height: 64, marginHorizontal: space.md, borderRadius: radius.pill },
});
