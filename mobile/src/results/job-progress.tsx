import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConnection } from '../account/use-account.ts';
import { useFormat } from '../i18n/format.ts';
import type { LocalJob } from '../jobs/local-job.ts';
import { useJobTracker } from '../jobs/tracker.ts';
import { useProgress } from '../jobs/use-job.ts';
import { BusyLine } from '../ui/busy-line.tsx';
import { Button } from '../ui/button.tsx';
import { Card } from '../ui/card.tsx';
import { Notice } from '../ui/notice.tsx';
import { Text } from '../ui/text.tsx';
import { useElapsedSeconds } from '../ui/use-elapsed-seconds.ts';

/** What a running job is really doing, in words. */
export function useStageLabel(job: LocalJob): string {
  const { t } = useTranslation();
  const stage = useProgress(job.id, 'stage');
  const waitingFor = useProgress(job.id, 'waitingFor');
  // A job is not followed at all after a launch with no network.
  if (useConnection() === 'offline') return t('job.waitingFor.connection');
  if (waitingFor) return t(`job.waitingFor.${waitingFor}`);
  return t(`job.stage.${job.cancelRequested ? 'stopping' : (stage ?? 'working')}`);
}

export function Elapsed({ since }: { since: string }) {
  const format = useFormat();
  return (
    <Text variant="caption" color="muted" style={styles.time}>
      {format.duration(useElapsedSeconds(since))}
    </Text>
  );
}

export function StageLine({ job }: { job: LocalJob }) {
  return (
    <BusyLine label={useStageLabel(job)}>
      <Elapsed since={job.createdAt} />
    </BusyLine>
  );
}

/** A tool's Working state. */
export function JobProgress({ job }: { job: LocalJob }) {
  const { t } = useTranslation();
  const tracker = useJobTracker();
  if (useProgress(job.id, 'waitingFor') === 'space') {
    return (
      <Notice tone="warning" title={t('job.waitingFor.space')} detail={t('job.freeSpace')}>
        <Button small label={t('common.retry')} onPress={() => tracker.resume()} />
      </Notice>
    );
  }
  return (
    <Card>
      <StageLine job={job} />
      <Text variant="caption" color="muted">
        {t('job.safeToLeave')}
      </Text>
    </Card>
  );
}

/** Takes the place of the main action while a job runs. */
export function CancelJobButton({ job }: { job: LocalJob }) {
  const { t } = useTranslation();
  const tracker = useJobTracker();
  return (
    <Button
      kind="soft"
      label={t('common.cancel')}
      busy={job.cancelRequested === 1}
      onPress={() => tracker.cancel(job.id)}
    />
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
