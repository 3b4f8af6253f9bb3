import { Tone } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/chip.tsx';
import { space } from '../../ui/theme.ts';

/** Two by two, since four tones do not fit a phone's width in most languages. */
export function ToneChoice({ tone, onChange }: { tone: Tone; onChange: (tone: Tone) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('slides.tone')} style={styles.grid}>
      {Tone.options.map((option) => (
        <View key={option} style={styles.cell}>
          <Chip
            role="radio"
            aria-checked={option === tone}
            highlighted={option === tone}
            label={t(`slides.tones.${option}`)}
            onPress={() => onChange(option)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  cell: { flexGrow: 1, flexBasis: '40%' },
});
