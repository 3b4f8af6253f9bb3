import type { OutlineSlide } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { space, useTheme } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { BLANK_SLIDE, isFaulty, tidied } from './outline.ts';
import { SlideFields } from './slide-fields.tsx';
import { SlideSummary, useSlideName } from './slide-summary.tsx';
import { SlideTools } from './slide-tools.tsx';

interface OutlineCardsProps {
  outline: OutlineSlide[];
  /** The one slide that shows its fields. The others stay short, to be seen together. */
  open: number | undefined;
  onOpen: (index: number) => void;
  onChange: (outline: OutlineSlide[], open: number) => void;
}

export function OutlineCards({ outline, open, onOpen, onChange }: OutlineCardsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const nameOf = useSlideName();
  return (
    <View style={styles.cards}>
      {outline.map((slide, index) =>
        index === open ? (
          // One key wherever it moves, so that a screen reader stays on the button that moved it.
          <Card key="open" style={[styles.open, { borderColor: colors.accent }]}>
            <SlideTools slides={outline} index={index} blank={BLANK_SLIDE} onChange={onChange} />
            {slide.title.trim() === '' && (
              <Text variant="caption" color="danger">
                {t('slides.titleNeeded')}
              </Text>
            )}
            <SlideFields
              key={index}
              slide={slide}
              onChange={(changes) => onChange(outline.with(index, { ...slide, ...changes }), index)}
            />
          </Card>
        ) : (
          <Touchable
            key={index}
            aria-label={nameOf(index, slide.title)}
            onPress={() => onOpen(index)}
          >
            <Card style={styles.closed}>
              <SlideSummary
                {...tidied(slide)}
                index={index}
                color={isFaulty(slide) ? 'danger' : 'text'}
              />
            </Card>
          </Touchable>
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: space.sm },
  closed: { padding: space.md },
  open: { gap: 0, paddingHorizontal: space.md, paddingVertical: space.xs, borderWidth: 1 },
});
