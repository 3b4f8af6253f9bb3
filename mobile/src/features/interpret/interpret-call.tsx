import { useKeepAwake } from 'expo-keep-awake';
import FlipVertical from 'lucide-react-native/icons/flip-vertical-2';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { statusOf } from '../../live/call-state.ts';
import type { Call } from '../../live/call.ts';
import { CallMeter } from '../../results/calls/call-meter.tsx';
import { CallNotice } from '../../results/calls/call-notices.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import type { Kept } from '../../storage/kept-values.ts';
import { useKept } from '../../storage/use-kept.ts';
import { Button } from '../../ui/button.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Text } from '../../ui/text.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import { Half } from './half.tsx';
import { useLanguages } from './use-languages.ts';

const FLIPPED: Kept<boolean> = { key: 'settings/interpretFlipped', initial: true };

/** The split screen, for a phone that lies between two people. */
export function InterpretCall({ call }: { call: Call }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { mine, theirs } = useLanguages();
  const [flipped, setFlipped] = useKept(FLIPPED);
  const state = useStore(call.store);
  const status = statusOf(state);
  const { id, turns } = state.record;

  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <View style={[styles.fill, { paddingTop: top, backgroundColor: colors.speakSoft }]}>
        <View style={[styles.fill, flipped && styles.flipped]}>
          <Half call={call} language={theirs} />
        </View>
      </View>

      <View style={[styles.bar, { backgroundColor: colors.card }]}>
        <IconButton
          role="switch"
          aria-checked={flipped}
          icon={FlipVertical}
          color={flipped ? 'accent' : 'muted'}
          label={t('interpret.flip')}
          onPress={() => setFlipped(!flipped)}
        />
        <View style={styles.fill}>
          <Text variant="label" maxFontSizeMultiplier={1.5}>
            {t(status === 'thinking' ? 'interpret.translating' : `call.status.${status}`)}
          </Text>
          <CallMeter call={call} />
        </View>
        <Button small kind="danger" icon={Square} label={t('common.stop')} onPress={call.hangUp} />
      </View>

      <View style={styles.fill}>
        <Half call={call} language={mine}>
          {turns.length > 0 && <ReportButton job={{ id, itemId: id }} />}
        </Half>
      </View>
      <View style={styles.notice}>
        <CallNotice call={call} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  flipped: { transform: [{ rotate: '180deg' }] },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingStart: space.xs,
    paddingEnd: space.lg,
  },
  notice: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
