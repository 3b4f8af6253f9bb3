import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/format.ts';
import { Badge } from '../../ui/badge.tsx';
import { ContentText } from '../../ui/text.tsx';
import { space, type ColorName } from '../../ui/theme.ts';

interface SlideSummaryProps {
  index: number;
  title: string;
  bullets?: string[];
  color?: ColorName;
}

/** Gives a function that names a slide to a screen reader. */
export function useSlideName(): (index: number, title: string) => string {
  const { t } = useTranslation();
  return (index, title) =>
    t('slides.slide', { position: index + 1, title: title.trim() || t('slides.untitled') });
}

export function SlideNumber({ index }: { index: number }) {
  const format = useFormat();
  return (
    <View style={styles.number}>
      <Badge hue="write" label={format.number(index + 1)} />
    </View>
  );
}

export function SlideSummary({ index, title, bullets = [], color }: SlideSummaryProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <SlideNumber index={index} />
      <View style={styles.words}>
        <ContentText variant="strong" color={color}>
          {title.trim() || t('slides.untitled')}
        </ContentText>
        {bullets.map((bullet, position) => (
          <ContentText key={position} variant="caption" color="muted">
            {`• ${bullet}`}
          </ContentText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', gap: space.sm },
  number: { minWidth: space.xxl },
  words: { flex: 1 },
});
