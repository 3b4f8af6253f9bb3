import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { TakeTime } from './take-time.tsx';
import { useTake } from './use-audio.ts';

/** Says that the microphone is on, and leads back to the recording. */
export function RecordingBar({ route }: { route: string }) {
  const { t } = useTranslation();
  const label = useTake((take) => take?.paused) ? t('recording.paused') : t('recording.running');
  return (
    <Touchable aria-label={label} onPress={() => router.navigate(route)} style={styles.bar}>
      <Icon glyph={Mic} color="danger" size={20} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <TakeTime variant="caption" color="muted" />
      <Icon mirrors glyph={ChevronRight} color="muted" size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingHorizontal: space.lg },
  label: { flex: 1 },
});
