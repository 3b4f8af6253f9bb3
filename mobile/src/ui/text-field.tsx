import { characterCount, cleanText } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from './button.tsx';
import { Card } from './card.tsx';
import { TextInput, type TextInputProps } from './text-input.tsx';
import { Text } from './text.tsx';
import { space, TOUCH_TARGET } from './theme.ts';

/** A text's length as the server will count it. */
export function typedLength(text: string): number {
  return characterCount(cleanText(text));
}

/** True when a text is neither blank nor over its limit. */
export function isSendable(text: string, maxCharacters: number): boolean {
  const length = typedLength(text);
  return length > 0 && length <= maxCharacters;
}

export function CharacterCounter({ text, max }: { text: string; max: number }) {
  const { t } = useTranslation();
  const length = typedLength(text);
  return length > max ? (
    <Text role="alert" variant="caption" color="danger" style={styles.counter}>
      {t('common.tooLong', { count: length - max })}
    </Text>
  ) : (
    <Text variant="caption" color="muted" style={styles.counter}>
      {t('common.outOf', { part: length, whole: max })}
    </Text>
  );
}

type TextFieldProps = TextInputProps & {
  maxCharacters: number;
  onChangeText: (text: string) => void;
};

/** A box for a prompt or notes. A paste that is too long is kept whole, and marked. */
export function TextField({ maxCharacters, style, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const clearable = props.value !== '' && props.editable !== false;
  return (
    <Card style={styles.card}>
      <TextInput multiline {...props} style={[styles.input, style]} />
      <View style={styles.foot}>
        <View>
          {clearable && (
            <Button
              kind="plain"
              small
              label={t('common.clear')}
              onPress={() => props.onChangeText('')}
            />
          )}
        </View>
        <CharacterCounter text={props.value} max={maxCharacters} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  input: { minHeight: 84, maxHeight: 240, paddingHorizontal: space.lg, paddingTop: space.lg },
  foot: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH_TARGET,
    paddingEnd: space.lg,
  },
  counter: { flexShrink: 1 },
});
