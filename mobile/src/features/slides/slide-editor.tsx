import type { Slide } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { Section } from '../../ui/section.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { space, TOUCH_TARGET, typography } from '../../ui/theme.ts';
import { BLANK_SLIDE } from './outline.ts';
import { SlideFields } from './slide-fields.tsx';
import { SlideTools } from './slide-tools.tsx';

const BLANK: Slide = { ...BLANK_SLIDE, order: 0, notes: '' };

interface SlideEditorProps {
  slides: Slide[];
  slide: Slide;
  onChange: (slides: Slide[], shown: number) => void;
}

/** Edits the slide that the preview shows. */
export function SlideEditor({ slides, slide, onChange }: SlideEditorProps) {
  const { t } = useTranslation();
  const { order } = slide;
  const change = (changes: Partial<Slide>) =>
    onChange(slides.with(order, { ...slide, ...changes }), order);
  return (
    <>
      <Card style={styles.card}>
        <SlideTools slides={slides} index={order} blank={BLANK} onChange={onChange} />
        <SlideFields key={order} slide={slide} onChange={change} />
      </Card>
      <Section title={t('slides.speakerNotes')}>
        <Card>
          <TextInput
            key={order}
            multiline
            scrollEnabled={false}
            label={t('slides.speakerNotes')}
            value={slide.notes}
            onChangeText={(notes) => change({ notes })}
            style={styles.notes}
          />
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: space.xs },
  notes: { ...typography.body, minHeight: TOUCH_TARGET },
});
