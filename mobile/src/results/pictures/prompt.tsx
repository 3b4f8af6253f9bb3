import { LIMITS } from '@multitool/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/card.tsx';
import { CharacterCounter, isSendable, TextField, typedLength } from '../../ui/text-field.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { ContentText, Text } from '../../ui/text.tsx';
import { space } from '../../ui/theme.ts';
import { CopyButton } from '../action-bar.tsx';

export function isPrompt(text: string): boolean {
  return isSendable(text, LIMITS.promptCharacters);
}

export function isTooLong(text: string): boolean {
  return typedLength(text) > LIMITS.promptCharacters;
}

interface PromptFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function PromptField(props: PromptFieldProps) {
  return <TextField {...props} maxCharacters={LIMITS.promptCharacters} />;
}

/** A field of a line or two, for a screen that a picture fills. It counts only when it is too long. */
export function FooterField(props: PromptFieldProps) {
  return (
    <Card style={styles.footerCard}>
      <TextInput
        {...props}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        style={styles.footerInput}
      />
      {isTooLong(props.value) && (
        <CharacterCounter text={props.value} max={LIMITS.promptCharacters} />
      )}
    </Card>
  );
}

/** The words that a job was given. */
export function UsedPrompt({ text }: { text: string }) {
  const { t } = useTranslation();
  if (text === '') return null;
  return (
    <View style={styles.used}>
      <View style={styles.words}>
        <Text variant="label" color="muted">
          {t('media.prompt')}
        </Text>
        <ContentText selectable>{text}</ContentText>
      </View>
      <CopyButton text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  footerCard: { paddingVertical: 0, gap: 0 },
  footerInput: { maxHeight: 96, paddingVertical: 14 },
  used: { flexDirection: 'row', alignItems: 'flex-start', paddingStart: space.xs },
  words: { flex: 1 },
});
