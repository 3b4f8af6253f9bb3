import { Tone } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ButtonRow } from '../../results/writing/button-row.tsx';
import { Chip } from '../../ui/chip.tsx';

export function ToneChoice({ tone, onChange }: { tone: Tone; onChange: (tone: Tone) => void }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('slides.tone')}>
      <ButtonRow>
        {Tone.options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === tone}
            highlighted={option === tone}
            label={t(`slides.tones.${option}`)}
            onPress={() => onChange(option)}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
