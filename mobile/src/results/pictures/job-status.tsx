import { useTranslation } from 'react-i18next';
import { SpendButton } from '../../account/spend-button.tsx';
import type { LocalJob } from '../../jobs/local-job.ts';
import { useStartJob } from '../../jobs/use-start-job.ts';
import { JobOutcome } from '../job-outcome.tsx';
import { JobProgress } from '../job-progress.tsx';

/** The Working and Failed states. Retry sends the same input again, at `credits`. */
export function JobStatus({ job, credits }: { job: LocalJob; credits: number }) {
  const { t } = useTranslation();
  const startJob = useStartJob();
  if (!job.result) return <JobProgress job={job} />;
  return (
    <JobOutcome result={job.result}>
      <SpendButton
        small
        label={t('common.retry')}
        credits={credits}
        onPress={() => startJob(job, credits)}
      />
    </JobOutcome>
  );
}
