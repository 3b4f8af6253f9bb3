import { SLIDE_LIMITS, type OutlineSlide } from '@multitool/contract';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDirectionOf } from '../../ui/direction.ts';
import { CharacterCounter, typedLength } from '../../ui/text-field.tsx';
import { TextInput, type TextInputProps } from '../../ui/text-input.tsx';
import { Text } from '../../ui/text.tsx';
import { space, TOUCH_TARGET, typography } from '../../ui/theme.ts';
import { pointsIn, tidied } from './outline.ts';

interface SlideFieldsProps {
  slide: OutlineSlide;
  onChange: (changes: Partial<OutlineSlide>) => void;
}

/** A slide's title and points. While there is room, an empty line at the end takes the next point. */
export function SlideFields({ slide, onChange }: SlideFieldsProps) {
  const { t } = useTranslation();
  const { title, bullets } = slide;
  const direction = useDirectionOf(bullets.join(' '));
  const fields = useRef<({ focus: () => void } | null)[]>([]);
  const hasRoom = bullets.length < SLIDE_LIMITS.bullets && bullets.at(-1) !== '';
  const lines = hasRoom ? [...bullets, ''] : bullets;

  const focus = (index: number) => fields.current[index]?.focus();
  const replace = (index: number, points: string[]) =>
    onChange({ bullets: bullets.toSpliced(index, 1, ...points) });

  function removeLine(index: number) {
    replace(index, []);
    focus(index - 1);
  }

  return (
    <View>
      <Line
        autoFocus={title === ''}
        label={t('slides.title')}
        value={title}
        max={SLIDE_LIMITS.titleCharacters}
        onChangeText={(typed) => onChange({ title: typed })}
        onSubmitEditing={() => focus(0)}
        style={typography.heading}
      />
      {lines.map((point, index) => (
        <View key={index} style={[styles.point, { direction }]}>
          <Text aria-hidden color="muted" style={styles.dot}>
            •
          </Text>
          <View style={styles.words}>
            <Line
              ref={(field) => void (fields.current[index] = field)}
              label={t('slides.point', { position: index + 1 })}
              placeholder={t('slides.addPoint')}
              value={point}
              max={SLIDE_LIMITS.bulletCharacters}
              onChangeText={(typed) => replace(index, pointsIn(typed))}
              onSubmitEditing={() => focus(index + 1)}
              onKeyPress={({ nativeEvent }) => {
                if (nativeEvent.key === 'Backspace' && point === '') removeLine(index);
              }}
              style={typography.body}
            />
          </View>
        </View>
      ))}
      {tidied(slide).bullets.length > SLIDE_LIMITS.bullets && (
        <Text role="alert" variant="caption" color="danger">
          {t('slides.tooManyPoints', { count: SLIDE_LIMITS.bullets })}
        </Text>
      )}
    </View>
  );
}

/** Wraps like a paragraph, but Return leads to the next field. */
function Line({ max, style, ...props }: TextInputProps & { max: number }) {
  return (
    <>
      <TextInput
        multiline
        scrollEnabled={false}
        submitBehavior="submit"
        returnKeyType="next"
        {...props}
        style={[styles.line, style]}
      />
      {typedLength(props.value) > max && <CharacterCounter text={props.value} max={max} />}
    </>
  );
}

const LINE_PADDING = (TOUCH_TARGET - typography.body.lineHeight) / 2;

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_TARGET, paddingVertical: LINE_PADDING },
  point: { flexDirection: 'row', gap: space.sm },
  dot: { paddingTop: LINE_PADDING },
  words: { flex: 1 },
});
