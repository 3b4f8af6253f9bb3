import type { Slide } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowGroup } from '../../ui/card.tsx';
import { Section } from '../../ui/section.tsx';
import { space } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { SlideSummary, useSlideName } from './slide-summary.tsx';

interface SlideListProps {
  slides: Slide[];
  shown: number;
  onShow: (index: number) => void;
}

export function SlideList({ slides, shown, onShow }: SlideListProps) {
  const { t } = useTranslation();
  const nameOf = useSlideName();
  return (
    <Section title={t('slides.all')}>
      <RowGroup>
        {slides.map(({ title }, index) => (
          <Touchable
            key={index}
            aria-label={nameOf(index, title)}
            aria-selected={index === shown}
            onPress={() => onShow(index)}
            style={styles.row}
          >
            <SlideSummary index={index} title={title} color={index === shown ? 'accent' : 'text'} />
          </Touchable>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({ row: { padding: space.md } });
