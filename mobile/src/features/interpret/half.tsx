import { LANGUAGE_NAMES, type CallTurn, type Language } from '@multitool/contract';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { statusOf } from '../../live/call-state.ts';
import type { Call } from '../../live/call.ts';
import { RunningTranscript } from '../../results/calls/running-transcript.tsx';
import { IconButton } from '../../ui/icon-button.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ContentText, Text } from '../../ui/text.tsx';
import { space, TOUCH_TARGET } from '../../ui/theme.ts';

// Not in the catalogues, since each is for its reader whatever the app's language is.
const INVITATIONS: Record<Language, string> = {
  en: 'Go ahead and speak English',
  fr: 'Vous pouvez parler en français',
  es: 'Puede hablar en español',
  de: 'Sprechen Sie einfach Deutsch',
  pt: 'Pode falar em português',
  ja: '日本語でお話しください',
  ko: '한국어로 말씀하세요',
  ar: 'تفضّل بالحديث بالعربية',
  hi: 'कृपया हिन्दी में बोलिए',
  id: 'Silakan bicara dalam bahasa Indonesia',
  tr: 'Türkçe konuşabilirsiniz',
};

const HEIGHT_FOR_DISPLAY_TYPE = 700;

interface HalfProps {
  call: Call;
  language: Language;
  /** Shown at the end of the heading. */
  children?: ReactNode;
}

/** A turn with this reader's language first, whoever spoke. */
function Line({
  call,
  language,
  turn,
  isLatest,
}: HalfProps & { turn: CallTurn; isLatest: boolean }) {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const canReplay = useStore(
    call.store,
    ({ record, phase }) => phase !== 'paused' && record.replayable.includes(turn.id),
  );
  const isLost = useStore(call.store, ({ openTurnId }) => !turn.reply && openTurnId !== turn.id);
  const large = height / fontScale >= HEIGHT_FOR_DISPLAY_TYPE ? 'display' : 'title';
  const [own, other] =
    turn.language === language ? [turn.heard, turn.reply] : [turn.reply, turn.heard];
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <ContentText variant={isLatest ? large : 'body'} color={isLatest ? 'text' : 'muted'}>
          {own || '…'}
        </ContentText>
        {/* Kept short, so that it never pushes the reader's own language out of view. */}
        {isLatest && other !== '' && (
          <ContentText color="muted" numberOfLines={2}>
            {other}
          </ContentText>
        )}
        {isLatest && isLost && (
          <Text variant="label" color="danger">
            {t('interpret.notTranslated')}
          </Text>
        )}
      </View>
      <View style={styles.replay}>
        {canReplay && (
          <IconButton
            icon={Volume2}
            label={t('call.replay')}
            onPress={() => call.replay(turn.id)}
          />
        )}
      </View>
    </View>
  );
}

/** One person's side of the conversation. Its microphone tells them, without words, when to speak. */
export function Half({ call, language, children }: HalfProps) {
  const { t } = useTranslation();
  const state = useStore(call.store);
  const { turns } = state.record;
  const maySpeak = statusOf(state) === 'listening';
  const ink = maySpeak ? 'speak' : 'muted';
  return (
    <>
      <View style={styles.heading}>
        <Icon glyph={maySpeak ? Mic : MicOff} color={ink} size={18} />
        <Text role="heading" variant="label" color={ink} style={styles.words}>
          {LANGUAGE_NAMES[language].own}
        </Text>
        {state.speaking && (
          <IconButton icon={VolumeX} label={t('call.interrupt')} onPress={call.interrupt} />
        )}
        {children}
      </View>
      {turns.length === 0 && maySpeak && (
        <ContentText variant="title" color="muted" style={styles.invitation}>
          {INVITATIONS[language]}
        </ContentText>
      )}
      <RunningTranscript
        turns={turns}
        renderTurn={(turn, isLatest) => (
          <Line call={call} language={language} turn={turn} isLatest={isLatest} />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    paddingStart: space.lg,
    paddingEnd: space.sm,
  },
  invitation: { paddingHorizontal: space.lg, paddingTop: space.sm },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, gap: space.xs },
  replay: { width: TOUCH_TARGET, marginEnd: -space.sm },
});
