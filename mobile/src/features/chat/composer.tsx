import { cleanText, COSTS, LIMITS } from '@multitool/contract';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AttachButton, AttachmentPanel } from '../../results/pictures/attachment.tsx';
import { DictationButton, DictationPanel } from '../../results/speech/dictation.tsx';
import { discardDraft } from '../../storage/drafts.ts';
import type { Kept } from '../../storage/kept-values.ts';
import { useStorage } from '../../storage/storage.ts';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { CharacterCounter, typedLength } from '../../ui/text-field.tsx';
import { TextInput } from '../../ui/text-input.tsx';
import { Text } from '../../ui/text.tsx';
import { space, TOUCH_TARGET } from '../../ui/theme.ts';
import type { ChatDraft } from './chat-draft.ts';
import { SendButton, StopButton } from './send-button.tsx';
import type { Ask, Mode } from './use-ask.ts';
import { useComposition } from './use-composition.ts';
import type { Conversation } from './use-conversation.ts';

const COUNTER_SHOWN_FROM = 0.9 * LIMITS.messageCharacters;
const NARROWEST_FULL_TOOLBAR = 370;

interface ComposerProps {
  conversation: Conversation;
  kept: Kept<ChatDraft>;
  ask: Ask;
  mode: Mode;
  onModeChange: (mode: Mode) => void;
  begin: 'typing' | 'dictating' | undefined;
}

export function Composer({ conversation, kept, ask, mode, onModeChange, begin }: ComposerProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const storage = useStorage();
  const composition = useComposition(kept, { dictateAtOnce: begin === 'dictating' });
  const { text, attachmentPath, edit, stopEditing, attachment, dictation } = composition;
  const tool = edit?.tool === 'solve' && attachmentPath ? 'solve' : mode;
  const length = typedLength(text);
  const sendable = (length > 0 || attachmentPath !== null) && length <= LIMITS.messageCharacters;

  async function send() {
    const parentId = edit ? edit.parentId : (conversation.thread.at(-1)?.id ?? null);
    if (!(await ask(tool, { parentId, text: cleanText(text), attachmentPath }))) return;
    if (edit) stopEditing();
    else await discardDraft(storage, kept);
  }

  return (
    <Card style={styles.card}>
      {edit && (
        <View style={styles.row}>
          <Text variant="label" color="accent" style={styles.editing}>
            {t('chat.editing')}
          </Text>
          <IconButton icon={X} label={t('chat.stopEditing')} onPress={stopEditing} />
        </View>
      )}
      <AttachmentPanel attachment={attachment} />
      <DictationPanel dictation={dictation} />
      <TextInput
        key={edit ? 'edit' : 'next'}
        multiline
        autoFocus={edit !== null || begin === 'typing'}
        label={conversation.thread.length > 0 ? t('chat.askFollowUp') : t('chat.askAnything')}
        value={text}
        onChangeText={composition.setText}
        style={styles.input}
      />
      {length > COUNTER_SHOWN_FROM && (
        <CharacterCounter text={text} max={LIMITS.messageCharacters} />
      )}
      <View style={styles.row}>
        <AttachButton attachment={attachment} />
        <DictationButton dictation={dictation} />
        <Chip
          role="switch"
          aria-label={t('chat.studyMode')}
          aria-checked={mode === 'study'}
          highlighted={mode === 'study'}
          icon={GraduationCap}
          iconOnly={width / fontScale < NARROWEST_FULL_TOOLBAR}
          label={t('tools.study')}
          onPress={() => onModeChange(mode === 'study' ? 'chat' : 'study')}
        />
        <View style={styles.send}>
          {conversation.running ? (
            <StopButton job={conversation.running} />
          ) : (
            <SendButton credits={COSTS[tool]} disabled={!sendable} onPress={send} />
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: space.sm, marginHorizontal: -space.sm, borderRadius: 24 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  editing: { flex: 1, paddingHorizontal: space.sm },
  input: { minHeight: TOUCH_TARGET, maxHeight: 140, padding: space.sm },
  send: { marginStart: 'auto' },
});
