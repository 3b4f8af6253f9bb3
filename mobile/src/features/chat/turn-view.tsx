import { COSTS } from '@multitool/contract';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SpendButton, SpendIconButton } from '../../account/spend-button.tsx';
import type { Turn } from '../../jobs/tools/conversation.ts';
import { useProgress } from '../../jobs/use-job.ts';
import { ActionBar, CopyButton } from '../../results/action-bar.tsx';
import { Charge, JobOutcome } from '../../results/job-outcome.tsx';
import { StageLine } from '../../results/job-progress.tsx';
import { Markdown } from '../../results/markdown/markdown.tsx';
import { RetakeButton } from '../../results/pictures/retake-button.tsx';
import { ReportButton } from '../../results/report-button.tsx';
import { ReadAloudButton } from '../../results/speech/read-aloud-button.tsx';
import { MakeFrom } from '../../results/writing/make-from.tsx';
import { Notice } from '../../ui/notice.tsx';
import { space } from '../../ui/theme.ts';
import { QuestionBubble } from './question-bubble.tsx';
import type { Ask } from './use-ask.ts';
import type { Conversation } from './use-conversation.ts';
import { Versions } from './versions.tsx';

export interface TurnViewProps {
  conversation: Conversation;
  turn: Turn;
  ask: Ask;
  onEdit: (turn: Turn) => void;
}

export function TurnView({ conversation, turn, ask, onEdit }: TurnViewProps) {
  const { t } = useTranslation();
  const { result } = turn;
  const answer = result?.output ?? '';
  const isLatest = turn.id === conversation.thread.at(-1)?.id;
  const busy = conversation.running !== null;
  const askAgain = {
    credits: COSTS[turn.tool],
    disabled: busy,
    onPress: () => ask(turn.tool, turn.input),
  };

  return (
    <View style={styles.turn}>
      {turn.id === conversation.contextStartId && (
        <Notice tone="info" title={t('chat.olderDropped')} />
      )}
      <QuestionBubble question={turn.input} onEdit={busy ? undefined : () => onEdit(turn)} />
      {!result && <GrowingAnswer turn={turn} />}
      {answer !== '' && <Markdown text={answer} />}
      {result && (
        <JobOutcome result={result}>
          {result.failure?.code === 'unreadable' ? (
            <RetakeButton />
          ) : (
            <SpendButton {...askAgain} small label={t('common.retry')} />
          )}
        </JobOutcome>
      )}
      {result && answer !== '' && (
        <ActionBar>
          <CopyButton text={answer} />
          <ReadAloudButton itemId={turn.itemId} text={answer} />
          <SpendIconButton {...askAgain} icon={RefreshCw} label={t('chat.regenerate')} />
          <ReportButton job={turn} />
          <Charge result={result} />
        </ActionBar>
      )}
      {!busy && <Versions conversation={conversation} turn={turn} />}
      {answer !== '' && isLatest && <MakeFrom text={answer} />}
    </View>
  );
}

/** The only part of the screen that renders again as text arrives. */
function GrowingAnswer({ turn }: { turn: Turn }) {
  const text = useProgress(turn.id, 'text');
  const waiting = useProgress(turn.id, 'waitingFor') !== null;
  return (
    <>
      {text !== '' && <Markdown streaming text={text} />}
      {(text === '' || waiting) && <StageLine job={turn} />}
    </>
  );
}

const styles = StyleSheet.create({ turn: { gap: space.sm, paddingVertical: space.sm } });
